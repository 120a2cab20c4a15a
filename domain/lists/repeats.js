/**
 * A test of whether an item equals one that it was given before, for up to `most` items. It probes
 * a fixed table by position, since a growing Map costs a third of a whole check without a JIT.
 */
export function createRepeatTest(most) {
  const size = 2 * most + 1;
  const table = new Array(size);
  const sharingASpot = new Set();
  return (item) => {
    const { lat, lon } = item;
    let slot = (((lat * 1e7) ^ (lon * 7e9)) & 0x3fffffff) % size;
    for (let other = table[slot]; other; other = table[(slot = (slot + 1) % size)]) {
      if (other.lat !== lat || other.lon !== lon) continue;
      const known = sharingASpot.add(JSON.stringify(other)).size;
      return sharingASpot.add(JSON.stringify(item)).size === known;
    }
    table[slot] = item;
    return false;
  };
}
