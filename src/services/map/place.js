import invert from 'lodash/invert.js';
import { formatPoint } from '../../../domain/coordinates.js';
import { hydrantIcon } from './placesLayer.js';

export const objectPlace = ({ id, lat, lon, name, address }) => ({
  kind: 'object',
  id,
  lat,
  lon,
  title: name,
  address,
});

export const hydrantPlace = ({ id, lat, lon, kind, ref }, t) => ({
  kind: 'hydrant',
  id,
  lat,
  lon,
  title: [t(`hydrant.title.${kind}`), ref].filter(Boolean).join(' '),
});

/** A spot on the map, named by its address where it has one. */
export const pinPlace = ({ lat, lon }, address) => ({
  kind: 'pin',
  lat,
  lon,
  title: address ?? formatPoint({ lat, lon }),
  address,
});

export const incidentPlace = ({ id, title, address, ...at }) => ({
  ...pinPlace(at, title),
  address,
  incidentId: id,
});

export const COLLECTION_OF = { object: 'objects', hydrant: 'hydrants' };
export const KIND_OF = invert(COLLECTION_OF);

export const recordPlace = (kind, record, t) =>
  kind === 'object' ? objectPlace(record) : hydrantPlace(record, t);

/** The map's `picture` of an object or a hydrant, and the `facts` under its name in a list. */
export function recordLook(kind, record, { t, format }) {
  if (kind === 'object') {
    return {
      picture: `object-${record.type}`,
      facts: [t(`object.type.${record.type}`), record.address],
    };
  }
  const flow = record.flowLpm && format.flow(record.flowLpm);
  return { picture: hydrantIcon(record), facts: [t(`hydrant.status.${record.status}`), flow] };
}
