import { useMemo } from 'react';
import { cautionAreaOf } from '../../../../domain/plume.js';
import { Notice, Text } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { AddressesInside, ObjectsInside } from '../Inside.js';

function Addresses({ run }) {
  const areas = useMemo(() => [cautionAreaOf(run), ...run.contours.features], [run]);
  return <AddressesInside areas={areas} source={run} />;
}

export function ObjectsPage({ form: { run, zones } }) {
  const { t, format } = useText();
  if (!run) return <Text tone="muted">{t('plume.incomplete')}</Text>;
  const titleOf = (level) =>
    level
      ? t('plume.above', { limit: format.number(run.thresholds[level - 1], 3) })
      : t('plume.cautionArea');
  return (
    <>
      {zones.every((zone) => !zone.length) && (
        <Notice tone="muted" message={t('plume.noObjects')} />
      )}
      {zones
        .map((entries, level) => (
          <ObjectsInside key={level} title={titleOf(level)} entries={entries} />
        ))
        .reverse()}
      <Addresses run={run} />
    </>
  );
}
