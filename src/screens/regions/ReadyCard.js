import { StyleSheet } from 'react-native';
import { Button, Card, Icon, Row, space, Tag, useNow } from '../../components/index.js';
import { useRecords, useSession, useText } from '../../context/stores.js';
import { useReadiness } from './useReadiness.js';

const DAY_MS = 86_400_000;
const FEW_DAYS = 7;

const TAGS = {
  loading: { icon: 'time', tone: 'warning' },
  missing: { icon: 'alert-circle', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  ending: { icon: 'time', tone: 'warning' },
};

function Part({ name, state, ...row }) {
  const { t } = useText();
  const tag = TAGS[state] && <Tag label={t(`regions.ready.state.${state}`)} {...TAGS[state]} />;
  const tick = state === 'ready' && <Icon name="checkmark-circle" tone="ready" />;
  return <Row title={t(`regions.ready.${name}`)} trailing={tag || tick || null} {...row} />;
}

function PlacesPart({ online }) {
  const { t } = useText();
  const complete = useRecords((records) => records.complete);
  if (complete) return null;
  return (
    <Part
      name="places"
      icon="water"
      state={online ? 'loading' : 'missing'}
      subtitle={t('regions.ready.placesShort')}
    />
  );
}

function UnlockPart() {
  const { t } = useText();
  const until = useSession((session) => session.unlockUntil);
  const count = Math.max(0, Math.round((until - useNow()) / DAY_MS));
  const subtitle =
    count === 0 ? t('regions.ready.lastDay') : t('regions.ready.daysLeft', { count });
  return (
    <Part
      name="unlock"
      icon="finger-print"
      state={count < FEW_DAYS ? 'ending' : 'ready'}
      subtitle={subtitle}
    />
  );
}

/** Tells a crew what is on the device, and fetches what is missing in one tap. */
export function ReadyCard() {
  const { t, format } = useText();
  const { maps, roads, documents, online, lacking, missingBytes, getReady } = useReadiness();
  const roadsExist = useRecords((records) => records.mapData.length > 0);

  function describe({ state, present, total }, unit, whenNone) {
    const figures = { count: total, present: format.number(present), total: format.number(total) };
    const key = state === 'none' ? whenNone : `${unit}${state === 'ready' ? 'All' : 'Some'}`;
    return { state, subtitle: t(`regions.ready.${key}`, figures) };
  }

  return (
    <Card title={t('regions.ready.title')}>
      <Part name="maps" icon="map" {...describe(maps, 'regions', 'noRegions')} />
      <Part
        name="roads"
        icon="navigate"
        {...describe(roads, 'regions', roadsExist ? 'withRegions' : 'noRoads')}
      />
      <Part
        name="documents"
        icon="documents"
        {...describe(documents, 'documents', 'noDocuments')}
      />
      <PlacesPart online={online} />
      <UnlockPart />
      {lacking && online && (
        <Button
          icon="download"
          label={t('regions.ready.fetch', { size: format.bytes(missingBytes) })}
          onPress={getReady}
          style={styles.fetch}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ fetch: { margin: space.gap, marginTop: space.xs } });
