import isEqual from 'lodash/isEqual.js';

/** A test of whether an item equals the last one that it was given at the same position. */
export function createRepeatTest() {
  const bySpot = new Map();
  return (item) => {
    // A small integer is the one key that costs no allocation.
    const spot = ((item.lat * 1e7) ^ (item.lon * 7e9)) & 0x3fffffff;
    const earlier = bySpot.get(spot);
    bySpot.set(spot, item);
    return earlier !== undefined && isEqual(earlier, item);
  };
}
