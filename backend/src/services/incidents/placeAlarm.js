import { distanceM } from '../../../../domain/geo.js';
import { geocode } from '../geocode.js';

const UNPLACED = { lat: null, lon: null };
// Matches this close together are one address, mapped as a building and as its entrance.
const SAME_PLACE_M = 150;

/**
 * An alarm's position. A guess would send a crew to the wrong place, so an address counts only if
 * it matches exactly and in one spot.
 */
export async function placeAlarm(context, orgId, { lat, lon, address }) {
  // Dispatch systems send 0, 0 for "no position".
  if (lat || lon) return { lat, lon };
  if (!address) return UNPLACED;
  const found = await geocode(context, orgId, address).catch((error) => {
    context.log.error('an alarm could not be geocoded', error);
    return [];
  });
  const [first, ...others] = found.filter(({ exact }) => exact);
  if (!first || others.some((other) => distanceM(first, other) > SAME_PLACE_M)) return UNPLACED;
  return { lat: first.lat, lon: first.lon };
}
