import { useMemo } from 'react';
import { objectsByArea } from '../../../../domain/plumeExposure.js';
import { useCollection, useText } from '../../../context/stores.js';
import { AddressesInside, ObjectsInside } from '../Inside.js';

export function InsidePage({ form: { cordon, zones } }) {
  const { t } = useText();
  const objects = useCollection('objects');
  const inside = useMemo(() => objectsByArea(zones, cordon, objects), [zones, cordon, objects]);
  return (
    <>
      {zones.map(({ properties: { zone } }, at) => (
        <ObjectsInside key={zone} title={t(`cordon.zone.${zone}`)} entries={inside[at]} />
      ))}
      <AddressesInside areas={zones} source={cordon} />
    </>
  );
}
