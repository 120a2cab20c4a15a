import { placeDispatchText } from '../geocode.js';

const UNPLACED = { lat: null, lon: null };

/** An alarm's position: dispatch's own, or the one place that its words name. */
export async function placeAlarm(context, orgId, { lat, lon, address }) {
  // Dispatch systems send 0, 0 for "no position".
  if (lat || lon) return { lat, lon };
  if (!address) return UNPLACED;
  const { place } = await placeDispatchText(context, orgId, address).catch((error) => {
    context.log.error('an alarm could not be geocoded', error);
    return {};
  });
  return place ? { lat: place.lat, lon: place.lon } : UNPLACED;
}
