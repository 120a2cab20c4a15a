import { hydrantPlace, objectPlace } from '../../../services/map/place.js';

export const placeOf = (collection, record, t) =>
  collection === 'objects' ? objectPlace(record) : hydrantPlace(record, t);
