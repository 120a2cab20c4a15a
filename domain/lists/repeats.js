/** A test of whether an item equals one that it was given before. */
export function createRepeatTest() {
  const firstAt = new Map();
  const sharingASpot = new Set();
  return (item) => {
    // A small integer is the one key that costs no allocation, and few rows share theirs.
    const spot = ((item.lat * 1e7) ^ (item.lon * 7e9)) & 0x3fffffff;
    const first = firstAt.get(spot);
    if (!first) {
      firstAt.set(spot, item);
      return false;
    }
    const known = sharingASpot.add(JSON.stringify(first)).size;
    return sharingASpot.add(JSON.stringify(item)).size === known;
  };
}
