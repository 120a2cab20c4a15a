import { isOnGrounds } from '../../../domain/preplans/preplan.js';
import { sceneOf } from '../map/nearby.js';

/** A destination as it was asked for, before `atEntrance`. */
export const asAsked = ({ asked, ...place }) => ({ ...place, ...asked });

/** Moves a destination to the entrance of the object that it is, or that is its `incident`'s scene. */
export function atEntrance(place, objects, incident) {
  const object =
    place.kind === 'object'
      ? objects.find(({ id }) => id === place.id)
      : place.kind !== 'hydrant' && incident && sceneOf(objects, incident).object;
  if (!object || !isOnGrounds(object, object.entrance)) return place;
  const { lat, lon } = object.entrance;
  return { ...place, lat, lon, asked: { lat: place.lat, lon: place.lon } };
}
