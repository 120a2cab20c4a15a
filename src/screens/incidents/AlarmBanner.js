import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPlaced, summaryOf } from '../../../domain/situation/incident.js';
import {
  Banner,
  Button,
  ButtonRow,
  colors,
  floating,
  Icon,
  inLine,
  layouts,
  radius,
  space,
  Tag,
  Text,
  widths,
} from '../../components/index.js';
import {
  useAlarmActions,
  useAlarms,
  useIncidentActions,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { useShowOnMap } from '../shared/map/useShowOnMap.js';

// The banner ignores taps at first, since those were aimed at what it has just covered.
const NOTICED_AFTER_MS = 600;

/** Announces a new incident over any screen. Only a tap on it changes the active incident. */
export function AlarmBanner() {
  const { t, format } = useText();
  const { acknowledge } = useAlarmActions();
  const incidentActions = useIncidentActions();
  const { mayReplaceAll } = useToolActions();
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const { waiting } = useAlarms();
  const [incident] = waiting;
  const others = waiting.length - 1;
  const id = incident?.id;
  const [noticedId, setNoticedId] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setNoticedId(id), NOTICED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [id]);
  if (!incident) return null;

  async function open() {
    if (!(await mayReplaceAll())) return;
    incidentActions.activate(id);
    showOnMap('incident');
  }

  // Acknowledges all waiting alarms at once, since a storm brings too many to answer one by one.
  function showAll() {
    acknowledge(...waiting.map((one) => one.id));
    navigation.navigate('Incidents');
  }

  const summary = summaryOf(incident);
  return (
    <Banner name="alarm" style={styles.place}>
      <View role="alert" aria-live="assertive" style={styles.banner}>
        <View style={styles.strip}>
          <Icon name="notifications" size={20} tone="dark" />
          <Text variant="strong" tone="dark" style={layouts.fill}>
            {t(incident.alarmed ? 'alarm.fromDispatch' : 'incident.new')} ·{' '}
            {format.time(incident.createdAt)}
          </Text>
          {others > 0 && (
            <Text variant="label" tone="dark">
              {t('alarm.more', { count: others })}
            </Text>
          )}
        </View>
        <View style={styles.body}>
          <View>
            <Text variant="title" numberOfLines={2}>
              {incident.title}
            </Text>
            {summary ? (
              <Text tone="muted" numberOfLines={3}>
                {summary}
              </Text>
            ) : null}
          </View>
          {!isPlaced(incident) && (
            <Tag tone="warning" icon="help-circle" label={t('incident.unplaced')} />
          )}
          <ButtonRow>
            <Button
              variant="secondary"
              disabled={noticedId !== id}
              label={t('alarm.dismiss')}
              onPress={() => acknowledge(id)}
            />
            <Button disabled={noticedId !== id} label={t('alarm.open')} onPress={open} />
          </ButtonRow>
          {others > 0 && (
            <Button
              variant="secondary"
              icon="list"
              disabled={noticedId !== id}
              label={t('alarm.showAll')}
              onPress={showAll}
            />
          )}
        </View>
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center' },
  banner: {
    ...floating,
    width: '100%',
    maxWidth: widths.panel + space.xl,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.red,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  strip: {
    ...inLine,
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: 6,
    backgroundColor: colors.red,
  },
  body: { padding: space.gap, gap: space.gap },
});
