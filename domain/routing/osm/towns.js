import { around } from 'geokdbush';
import KDBush from 'kdbush';

const SAME_STREET_KM = 0.5;
const ANY_NEIGHBOUR_KM = 5;
const NEIGHBOURS = 8;

/** Gives each entry without a town that of a neighbour, on the same street if there is one. */
export function fillTowns(entries) {
  const known = entries.filter(({ town }) => town);
  if (known.length === 0) return;
  const index = new KDBush(known.length, 32, Float32Array);
  for (const { lon, lat } of known) index.add(lon, lat);
  index.finish();

  for (const entry of entries) {
    if (entry.town) continue;
    const near = (count, km) => around(index, entry.lon, entry.lat, count, km).map((i) => known[i]);
    const close = near(NEIGHBOURS, SAME_STREET_KM);
    const neighbour =
      close.find(({ street }) => street === entry.street) ??
      close[0] ??
      near(1, ANY_NEIGHBOUR_KM)[0];
    entry.town = neighbour?.town ?? '';
  }
}
