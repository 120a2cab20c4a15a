import { placeDispatchText } from '../geocode.js';

const UNPLACED = { lat: null, lon: null, objectId: null };

/** An alarm's position: dispatch's own, or the one place that its words name, with the object there. */
export async function placeAlarm(context, orgId, { lat, lon, address }) {
  if (lat) return { lat, lon, objectId: null };
  if (!address) return UNPLACED;
  const { place, object } = await placeDispatchText(context, orgId, address).catch((error) => {
    context.log.error('an alarm could not be geocoded', error);
    return {};
  });
  return place ? { lat: place.lat, lon: place.lon, objectId: object?.id ?? null } : UNPLACED;
}
