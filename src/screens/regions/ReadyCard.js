import { StyleSheet } from 'react-native';
import { Button, Card, Icon, Notice, Row, space, Tag, useNow } from '../../components/index.js';
import {
  useMapData,
  useOnline,
  useReadiness,
  useRecords,
  useRegions,
  useSession,
  useText,
} from '../../context/stores.js';
import { useGetReady } from './useGetReady.js';

const DAY_MS = 86_400_000;
const FEW_DAYS = 7;

const TAGS = {
  loading: { icon: 'hourglass', tone: 'warning' },
  missing: { icon: 'alert-circle', tone: 'warning' },
  unavailable: { icon: 'warning', tone: 'warning' },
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

/** Names the regions for which the server has no roads, and says why. */
function useWithoutRoads() {
  const { t } = useText();
  const unavailable = useMapData((mapData) => mapData.unavailable);
  const list = useRegions((regions) => regions.list);
  const [reason] = Object.values(unavailable);
  const names = list.filter(({ id }) => unavailable[id] === reason).map(({ name }) => name);
  return reason && t(`regions.ready.without.${reason}`, { names: names.join(', ') });
}

/** Tells a crew what is on the device, and fetches what is missing in one tap. */
export function ReadyCard() {
  const { t, format } = useText();
  const { maps, roads, documents, missingBytes } = useReadiness();
  const lacking = useReadiness(({ state }) => state === 'lacking');
  const online = useOnline();
  const getReady = useGetReady();
  const withoutRoads = useWithoutRoads();
  // A region's own card tells of its map.
  const noRoom = [roads, documents].find(({ problem }) => problem === 'storage_full')?.error;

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
        icon="trail-sign"
        {...describe(roads, 'regions', 'withRegions')}
        {...(withoutRoads && roads.state !== 'ready' && { subtitle: withoutRoads })}
      />
      <Part
        name="documents"
        icon="documents"
        {...describe(documents, 'documents', 'noDocuments')}
      />
      <PlacesPart online={online} />
      <UnlockPart />
      {noRoom && <Notice tone="danger" message={format.error(noRoom)} style={styles.fetch} />}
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
