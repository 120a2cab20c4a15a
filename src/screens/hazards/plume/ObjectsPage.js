import { useState } from 'react';
import { isSensitive } from '../../../../domain/plumeExposure.js';
import { Card, Notice, Row, Text } from '../../../components/index.js';
import { useText, useToolActions } from '../../../context/stores.js';
import { objectPlace } from '../../../services/map/place.js';

const AT_A_TIME = 20;

function Zone({ title, entries }) {
  const { t, format } = useText();
  const { peek } = useToolActions();
  const [count, setCount] = useState(AT_A_TIME);
  return (
    <Card title={`${title} · ${format.number(entries.length)}`}>
      {entries.slice(0, count).map(({ object, distanceM }) => (
        <Row
          key={object.id}
          icon={isSensitive(object) ? 'warning' : 'business'}
          iconTone={isSensitive(object) ? 'warning' : 'muted'}
          title={object.name}
          subtitle={`${t(`object.type.${object.type}`)} · ${format.distance(distanceM)}`}
          onPress={() => peek('place', { place: objectPlace(object) })}
        />
      ))}
      {entries.length > count && (
        <Row title={t('plume.showMore')} onPress={() => setCount(count + AT_A_TIME)} />
      )}
    </Card>
  );
}

export function ObjectsPage({ form: { run, zones } }) {
  const { t, format } = useText();
  if (!run) return <Text tone="muted">{t('plume.incomplete')}</Text>;
  if (zones.every((zone) => !zone.length))
    return <Notice tone="muted" message={t('plume.noObjects')} />;
  const titleOf = (level) =>
    level
      ? t('plume.above', { limit: format.number(run.thresholds[level - 1], 3) })
      : t('plume.cautionArea');
  return zones
    .map(
      (entries, level) =>
        entries.length > 0 && <Zone key={level} title={titleOf(level)} entries={entries} />,
    )
    .reverse();
}
