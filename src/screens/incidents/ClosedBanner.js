import { StyleSheet, View } from 'react-native';
import { INCIDENT_PARTS } from '../../../domain/collections.js';
import {
  Banner,
  Button,
  Card,
  floating,
  Icon,
  layouts,
  Notice,
  radius,
  Text,
  widths,
} from '../../components/index.js';
import {
  useIncident,
  useIncidentActions,
  useRecords,
  useSession,
  useText,
} from '../../context/stores.js';
import { DrillTag } from '../shared/DrillTag.js';

function Closing({ incident }) {
  const { id, title, closedAt, updatedAt } = incident;
  const { t, format } = useText();
  const { acknowledgeClosing } = useIncidentActions();
  const userId = useSession(({ user }) => user?.id);
  const at = closedAt ?? updatedAt;
  const isLate = (part) =>
    part.incidentId === id && part.updatedBy === userId && part.updatedAt > at;
  const count = useRecords(
    (records) => INCIDENT_PARTS.flatMap((name) => records[name].filter(isLate)).length,
  );
  return (
    <Banner name="closed" style={styles.place}>
      <View role="alert" style={styles.banner}>
        <Card padded>
          <View style={layouts.line}>
            <Icon name="checkmark-done" tone="warning" />
            <Text variant="heading" numberOfLines={3} style={layouts.fill}>
              {t('elsewhere.closedTitle', { title })}
            </Text>
          </View>
          <DrillTag incident={incident} />
          <Text tone="muted">{t('elsewhere.closedMessage', { time: format.dateTime(at) })}</Text>
          {count > 0 && <Notice message={t('elsewhere.lateWork', { count })} />}
          <Button label={t('common.ok')} onPress={acknowledgeClosing} />
        </Card>
      </View>
    </Banner>
  );
}

/** Says that the incident which this device worked on was closed on another, until it is dismissed. */
export function ClosedBanner() {
  const incident = useIncident(({ closedElsewhere }) => closedElsewhere);
  return incident && <Closing incident={incident} />;
}

const styles = StyleSheet.create({
  place: { alignItems: 'center' },
  banner: { ...floating, width: '100%', maxWidth: widths.panel, borderRadius: radius.card },
});
