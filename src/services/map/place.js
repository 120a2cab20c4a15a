import { formatPoint } from '../../../domain/coordinates.js';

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

export const COLLECTION_OF = { object: 'objects', hydrant: 'hydrants' };

export const recordPlace = (kind, record, t) =>
  kind === 'object' ? objectPlace(record) : hydrantPlace(record, t);
