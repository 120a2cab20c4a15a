import { around } from 'geokdbush';
import KDBush from 'kdbush';

const SAME_STREET_KM = 0.5;
const ANY_NEIGHBOUR_KM = 5;
const NEIGHBOURS = 8;

/** Returns `townOf(entry)`: that of a neighbour in `entries`, on the same street if there is one. */
export function townFinder(entries) {
  let count = 0;
  entries.forEach(({ town }) => town && count++);
  if (count === 0) return () => '';
  const [index, rows] = [new KDBush(count, 32, Float32Array), new Uint32Array(count)];
  entries.forEach(({ town, lon, lat }, row) => town && (rows[index.add(lon, lat)] = row));
  index.finish();

  return ({ street, lon, lat }) => {
    const near = (most, km) => around(index, lon, lat, most, km).map((i) => entries.at(rows[i]));
    const close = near(NEIGHBOURS, SAME_STREET_KM);
    const neighbour =
      close.find((one) => one.street === street) ?? close[0] ?? near(1, ANY_NEIGHBOUR_KM)[0];
    return neighbour?.town ?? '';
  };
}
