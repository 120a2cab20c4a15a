import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { summaryOf } from '../../../domain/situation/incident.js';
import {
  Banner,
  Button,
  ButtonRow,
  colors,
  floating,
  Icon,
  IconButton,
  inLine,
  layouts,
  radius,
  Scroller,
  space,
  Text,
  Touchable,
  widths,
} from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import {
  useAlarmActions,
  useAlarms,
  useGuidance,
  useIncidentActions,
  useText,
  useToolActions,
  useTools,
} from '../../context/stores.js';
import { describeAlarm } from '../../services/incidents/alarmWords.js';
import { topTool } from '../../stores/map/tools.js';
import { useShowOnMap } from '../shared/map/useShowOnMap.js';
import { PlaceTag } from './IncidentTags.js';
import { useNoticed } from './useNoticed.js';

const TEXT_SHARE = 0.4;

function Whole({ incident, words, color, others, disabled, onDismiss, onOpen, onShowAll }) {
  const { t } = useText();
  const { height } = useWindowDimensions();
  const { title, message, drill } = incident;
  const summary = summaryOf(incident);
  return (
    <>
      <View style={[styles.strip, { backgroundColor: color }]}>
        <Icon name={drill ? 'barbell' : 'notifications'} size={20} tone="dark" />
        <Text variant="strong" tone="dark" style={layouts.fill}>
          {words.heading}
        </Text>
        {others > 0 && (
          <Text variant="label" tone="dark">
            {t('alarm.more', { count: others })}
          </Text>
        )}
      </View>
      <View style={styles.body}>
        <Scroller style={{ maxHeight: height * TEXT_SHARE }} contentContainerStyle={layouts.tight}>
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          {words.changes ? (
            <Text variant="strong" tone="warning">
              {words.changes}
            </Text>
          ) : null}
          {summary ? <Text>{summary}</Text> : null}
          {message && message !== title ? <Text variant="heading">{message}</Text> : null}
          <PlaceTag incident={incident} />
        </Scroller>
        <ButtonRow>
          <Button
            variant="secondary"
            disabled={disabled}
            label={t('alarm.dismiss')}
            onPress={onDismiss}
          />
          <Button disabled={disabled} label={t('alarm.open')} onPress={onOpen} />
        </ButtonRow>
        {others > 0 && (
          <Button
            variant="secondary"
            icon="list"
            disabled={disabled}
            label={t('alarm.showAll')}
            onPress={onShowAll}
          />
        )}
      </View>
    </>
  );
}

/** Three lines, which leave the next turn and the vehicle in view. */
function Brief({
  incident: { title, address, message, drill },
  words,
  others,
  disabled,
  onDismiss,
  onUnfold,
}) {
  const { t } = useText();
  const lines = [words.changes, message?.replaceAll('\n', ' · '), address]
    .filter(Boolean)
    .slice(0, 2);
  return (
    <View style={styles.brief}>
      <Touchable
        aria-expanded={false}
        style={styles.briefText}
        onPress={() => disabled || onUnfold()}
      >
        <Text variant="strong" tone={drill ? 'drill' : 'danger'} tight numberOfLines={1}>
          {words.kind}
          {others > 0 && ` +${others}`} · {title}
        </Text>
        {lines.map((line, nth) => (
          <Text key={nth} variant="label" tight numberOfLines={1}>
            {line}
          </Text>
        ))}
      </Touchable>
      <IconButton
        icon="checkmark"
        variant="primary"
        size={56}
        disabled={disabled}
        label={t('alarm.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}

function Alarm({ waiting, updated }) {
  const text = useText();
  const { wide } = useAppearance();
  const { acknowledge } = useAlarmActions();
  const { activate } = useIncidentActions();
  const { mayReplaceAll } = useToolActions();
  const showOnMap = useShowOnMap();
  const navigation = useNavigation();
  const toolOpen = useTools((map) => Boolean(topTool(map)));
  const driving = useGuidance(({ status }) => !['idle', 'arrived'].includes(status));
  const [unfolded, setUnfolded] = useState(false);
  const [incident] = waiting;
  const noticed = useNoticed(incident.id);

  async function open() {
    if (!(await mayReplaceAll())) return;
    acknowledge(incident.id);
    activate(incident.id);
    showOnMap('incident');
  }

  // Acknowledges all waiting alarms at once, since a storm brings too many to answer one by one.
  function showAll() {
    acknowledge(...waiting.map(({ id }) => id));
    // A form or a drive keeps its place on the map.
    if (toolOpen) navigation.navigate('Incidents');
    else showOnMap('incident', { choosing: true });
  }

  const brief = driving && !unfolded;
  const Content = brief ? Brief : Whole;
  const color = incident.drill ? colors.violet : colors.red;
  return (
    <Banner
      name={brief ? 'briefAlarm' : 'alarm'}
      style={driving && wide ? styles.aside : styles.place}
    >
      <View role="alert" aria-live="assertive" style={[styles.banner, { borderColor: color }]}>
        <Content
          incident={incident}
          words={describeAlarm(incident, updated, text)}
          color={color}
          others={waiting.length - 1}
          disabled={!noticed}
          onDismiss={() => acknowledge(incident.id)}
          onOpen={open}
          onShowAll={showAll}
          onUnfold={() => setUnfolded(true)}
        />
      </View>
    </Banner>
  );
}

/** Announces a new or changed incident over any screen. Only a tap on it changes the active incident. */
export function AlarmBanner() {
  const { waiting, updatedIds } = useAlarms();
  if (waiting.length === 0) return null;
  const [{ id, update }] = waiting;
  return (
    <Alarm key={`${id} ${update?.since}`} waiting={waiting} updated={updatedIds.includes(id)} />
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center' },
  aside: { alignItems: 'flex-start' },
  banner: {
    ...floating,
    width: '100%',
    maxWidth: widths.panel + space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  strip: { ...inLine, gap: space.sm, paddingHorizontal: space.gap, paddingVertical: 6 },
  body: { padding: space.gap, gap: space.gap },
  brief: { ...inLine, gap: space.sm, padding: space.xs, paddingLeft: space.gap },
  briefText: { flex: 1, justifyContent: 'center' },
});
