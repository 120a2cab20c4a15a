import { useMemo } from 'react';
import { useCollection } from '../../../context/stores.js';
import { sceneOf } from '../../../services/map/nearby.js';

/** The `point` of an incident or another place, with its `object` and those `nearby`. */
export function useScene(place) {
  const { lat, lon, title, address, inDoubt } = place;
  const objectId = place.kind === 'object' ? place.id : place.objectId;
  const objects = useCollection('objects');
  const point = useMemo(() => ({ lat, lon }), [lat, lon]);
  return useMemo(
    () => ({ point, ...sceneOf(objects, { ...point, title, address, objectId, inDoubt }) }),
    [objects, point, title, address, objectId, inDoubt],
  );
}
