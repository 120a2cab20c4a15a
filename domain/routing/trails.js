/*
 * A trail is as much of a drive's end as turn restrictions need to know. Mostly that is the id of
 * its last arc, a number. Partway through a restriction that has via ways, it is the ids of all
 * the arcs since that began, joined by commas.
 *
 * A graph lists `banned` trails and those `watched` beginnings, each by the id of their last arc.
 */

export const lastArcOf = (trail) => Number(String(trail).split(',').at(-1));

/** The trail after driving on into an arc, or none where that is banned. */
export function trailsAfter({ banned, watched }, trail, arcId) {
  const driven = `,${trail},${arcId}`;
  const isDriven = (listed) => driven.endsWith(`,${listed}`);
  // `watched` has the longest first.
  return banned[arcId]?.some(isDriven) ? [] : [watched[arcId]?.find(isDriven) ?? arcId];
}

export const trailsEndingIn = ({ watched }, arcId) => [arcId, ...(watched[arcId] ?? [])];

/** The trails that end in an arc and turn into `trail` with the next one. */
export const trailsBefore = (graph, trail, arcId) =>
  trailsEndingIn(graph, arcId).filter(
    (earlier) => trailsAfter(graph, earlier, lastArcOf(trail))[0] === trail,
  );
