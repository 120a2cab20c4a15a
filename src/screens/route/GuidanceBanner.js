import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { bearingDeg, distanceM } from '../../../domain/geo.js';
import { closeBehind } from '../../../domain/routing/progress.js';
import { colors, floating, Icon, layouts, radius, space, Text } from '../../components/index.js';
import { useGuidance, useText } from '../../context/stores.js';
import { actionOf, placeOf, shownDistance } from '../../services/route/wording.js';
import { BearingDial } from './BearingDial.js';
import { ManeuverIcon } from './ManeuverIcon.js';

const NOW_WITHIN_M = 15;
const TO_THE_METRE_M = 100;
const SIGN_SHARE = 0.75;

function contentOf(text, { status, gpsLost, rerouting, route, progress, from, to }, size) {
  const { t, format } = text;
  if (gpsLost) {
    return {
      picture: <Icon name="locate" size={size * SIGN_SHARE} tone="warning" />,
      line: t('route.noGps'),
      note: t('route.noGpsHint'),
      noteTone: 'warning',
    };
  }
  if (status === 'planning' || rerouting) {
    const line = t(rerouting ? 'route.rerouting' : 'route.planning');
    const frame = { width: size, height: size };
    return {
      picture: <ActivityIndicator aria-hidden size="large" color={colors.cream} style={frame} />,
      line,
    };
  }
  if (status === 'halted') {
    const { kind, title } = route.stop;
    return {
      picture: <Icon name="hand-left" size={size * SIGN_SHARE} tone="danger" />,
      figure: t('route.ending.stop'),
      line: t(`route.obstacle.${kind}`),
      note: title,
    };
  }
  if (status !== 'guiding') {
    const aim = status === 'joining' ? route.maneuvers[0] : to;
    const [degrees, metres] = [bearingDeg(from, aim), distanceM(from, aim)];
    return {
      picture: <BearingDial degrees={degrees} courseDeg={from.headingDeg} size={size} />,
      figure: metres < TO_THE_METRE_M ? format.distance(metres) : shownDistance(text, metres),
      line: t('route.bearing', {
        degrees: Math.round(degrees) % 360,
        compass: format.compass(degrees),
      }),
      note: status === 'near' ? to.title : t(`route.${status}`),
      noteTone: status === 'near' ? 'muted' : 'warning',
    };
  }
  const maneuver = route.maneuvers[progress.next];
  const road = placeOf(text, maneuver, to);
  return {
    picture: <ManeuverIcon maneuver={maneuver} size={size} />,
    figure:
      progress.toNextM < NOW_WITHIN_M ? t('route.now') : shownDistance(text, progress.toNextM),
    line: road || actionOf(text, maneuver),
    note: road && actionOf(text, maneuver),
    following: closeBehind(route.maneuvers, progress.next),
  };
}

/** The next thing to do, to be read at a glance. `compact` is for when other things share the map. */
export function GuidanceBanner({ compact }) {
  const text = useText();
  const content = contentOf(text, useGuidance(), compact ? 40 : 76);
  const { picture, figure, line, note, noteTone = 'muted', following } = content;

  if (compact) {
    return (
      <View style={[styles.banner, styles.strip]}>
        {picture}
        {figure ? <Text variant="title">{figure}</Text> : null}
        <Text variant="strong" numberOfLines={1} style={layouts.fill}>
          {line}
        </Text>
      </View>
    );
  }
  return (
    <View role="group" aria-label={text.t('route.nextManeuver')} style={styles.banner}>
      <View style={styles.main}>
        {picture}
        <View style={layouts.fill}>
          {figure ? <Text variant="display">{figure}</Text> : null}
          <Text variant="title" numberOfLines={2}>
            {line}
          </Text>
          {note ? (
            <Text variant="strong" tone={noteTone}>
              {note}
            </Text>
          ) : null}
        </View>
      </View>
      {following && (
        <View style={[styles.strip, styles.following]}>
          <Text variant="strong" tone="muted">
            {text.t('route.then')}
          </Text>
          <ManeuverIcon maneuver={following} size={26} />
          <Text variant="strong" numberOfLines={1} style={layouts.fill}>
            {actionOf(text, following)}
          </Text>
        </View>
      )}
    </View>
  );
}

const row = { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.gap };

const styles = StyleSheet.create({
  banner: { ...floating, backgroundColor: colors.surface, borderRadius: radius.card },
  main: { ...row, gap: space.gap, paddingVertical: space.gap },
  strip: { ...row, gap: space.sm, paddingVertical: space.sm },
  following: { borderTopWidth: 1, borderTopColor: colors.hairline, paddingLeft: space.md },
});
