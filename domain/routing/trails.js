// A trail is a run of arcs, written as their ids in the whole extract with commas between. A graph's
// table holds each banned trail, and watches each beginning of one that has two arcs or more.
export const WATCHED = 1;
export const BANNED = 2;

/** Drives on from `trail` into an arc. Returns null if that is banned, else the trail to remember. */
export function followTrail(table, trail, arcId) {
  let remembered = '';
  for (
    let tail = `${trail},${arcId}`;
    tail.includes(',');
    tail = tail.slice(tail.indexOf(',') + 1)
  ) {
    if (table[tail] === BANNED) return null;
    if (table[tail] === WATCHED) remembered ||= tail;
  }
  return remembered;
}

export const lastEdgeOf = (trail) => Number(trail.slice(trail.lastIndexOf(',') + 1)) >> 1;
