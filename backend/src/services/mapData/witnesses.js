import KDBush from 'kdbush';

const SECTORS = 16;

/** Whether four neighbouring sectors, a right angle, are missing from the bits of `seen`. */
function hasOpening(seen) {
  const unseen = ~(seen | (seen << SECTORS));
  return (unseen & (unseen >>> 1) & (unseen >>> 2) & (unseen >>> 3)) !== 0;
}

/** Says how a spot `[x, y]` lies to some `places`, which are x and y in turn. */
export function surveyOf(places) {
  const index = new KDBush(places.length / 2);
  for (let at = 0; at < places.length; at += 2) index.add(places[at], places[at + 1]);
  index.finish();
  return {
    hasOneWithin: ([x, y], metres) => index.within(x, y, metres).length > 0,
    surround([x, y]) {
      let seen = 0;
      for (let at = 0; at < places.length && hasOpening(seen); at += 2) {
        const turns = Math.atan2(places[at + 1] - y, places[at] - x) / (2 * Math.PI);
        seen |= 1 << (Math.floor((turns + 1) * SECTORS) % SECTORS);
      }
      return !hasOpening(seen);
    },
  };
}
