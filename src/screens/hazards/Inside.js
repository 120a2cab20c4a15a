import sumBy from 'lodash/sumBy.js';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { shareOutside, streetsInside } from '../../../domain/hazards/doors.js';
import { isSensitive } from '../../../domain/plumeExposure.js';
import { Caption, Card, Loading, Notice, Row, Text, useLoaded } from '../../components/index.js';
import {
  useCollection,
  useMapData,
  useSearchActions,
  useSearchIndex,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { objectPlace } from '../../services/map/place.js';
import { pause } from '../../services/pacing.js';
import { placeOfResult } from '../../services/search/results.js';

const AT_A_TIME = 20;
const SETTLE_MS = 300;

function GrowingCard({ title, entries, renderRow }) {
  const { t } = useText();
  const [count, setCount] = useState(AT_A_TIME);
  if (!entries.length) return null;
  return (
    <Card title={title}>
      {entries.slice(0, count).map(renderRow)}
      {entries.length > count && (
        <Row title={t('plume.showMore')} onPress={() => setCount(count + AT_A_TIME)} />
      )}
    </Card>
  );
}

export function ObjectsInside({ title, entries }) {
  const { t, format } = useText();
  const { peek } = useToolActions();
  return (
    <GrowingCard
      title={`${title} · ${format.number(entries.length)}`}
      entries={entries}
      renderRow={({ object, distanceM }) => (
        <Row
          key={object.id}
          icon={isSensitive(object) ? 'warning' : 'business'}
          iconTone={isSensitive(object) ? 'warning' : 'muted'}
          title={object.name}
          subtitle={`${t(`object.type.${object.type}`)} · ${format.distance(distanceM)}`}
          onPress={() => peek('place', { place: objectPlace(object) })}
        />
      )}
    />
  );
}

/** The doors to knock on in the memoised `areas`, by street, with a word on what the list lacks. */
export function AddressesInside({ areas, source }) {
  const { t, format } = useText();
  const { peek } = useToolActions();
  const { keepReady } = useSearchActions();
  const { books, ready } = useSearchIndex();
  const files = useMapData(({ addressFiles }) => addressFiles);
  const cuts = useCollection('mapData');
  useEffect(() => keepReady(), [keepReady]);

  // An area can hold a whole city, so its houses are not gone through for every key typed.
  const list = useCallback(
    async (signal) => {
      await pause(SETTLE_MS);
      return signal.aborted ? null : streetsInside(books, areas, source);
    },
    [books, areas, source],
  );
  const { value: streets, error } = useLoaded(list);
  const outside = useMemo(() => {
    const held = cuts.filter(({ id }) => files.some((path) => path.includes(id)));
    return shareOutside(areas, books.length ? held : []);
  }, [areas, books, cuts, files]);
  if (error) return <Notice tone="danger" message={format.error(error)} />;
  if (!ready || !streets) return <Loading />;

  const percent = Math.min(95, Math.ceil(outside * 20) * 5);
  return (
    <>
      {outside > 0 && (
        <Notice message={outside < 1 ? t('doors.partly', { percent }) : t('doors.notHeld')} />
      )}
      <GrowingCard
        title={`${t('doors.title')} · ${format.number(sumBy(streets, 'numbers.length'))}`}
        entries={streets}
        renderRow={({ street, locality, numbers, nearest, distanceM }) => (
          <Row
            key={`${street} ${locality}`}
            title={street}
            subtitle={[locality, format.distance(distanceM)].filter(Boolean).join(' · ')}
            onPress={() => peek('place', { place: placeOfResult(nearest, t) })}
          >
            <Text>{numbers.join(', ') || t('doors.noNumbers')}</Text>
          </Row>
        )}
      />
      {outside < 1 && <Caption>{t(streets.length ? 'doors.asMapped' : 'doors.none')}</Caption>}
    </>
  );
}
