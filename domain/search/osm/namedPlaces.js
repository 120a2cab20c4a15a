import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import { bboxCenter, bboxContains, bboxOf, distanceM } from '../../geo.js';
import { nameKey } from '../words.js';
import { typeOfPlace } from './typeOfPlace.js';

const OTHER_NAMES = ['alt_name', 'short_name', 'official_name', 'loc_name'];
const SAME_PLACE_M = 60;
// A stop or a signpost is called after something near it, which is then the place that is meant.
const NAMESAKE_M = 1000;
const isPointer = ({ type }) => type === 'stop' || type === 'sign';

/** The `type`, `name`, `aliases` and `town` of the place that tags describe, or null. */
export function describePlace(tags) {
  const type = (tags.name || tags.ref) && typeOfPlace(tags);
  if (!type || !(tags.name || type === 'rescue')) return null;
  const [name, ...aliases] = compact([
    type === 'rescue' && tags.ref,
    tags.name,
    ...OTHER_NAMES.flatMap((key) => tags[key]?.split(';')),
  ]);
  return { type, name, aliases, town: tags['addr:city'] ?? '' };
}

export function placeAmong(place, points) {
  const box = bboxOf(points);
  const middle = bboxCenter(box);
  return {
    ...place,
    ...middle,
    box,
    reachM: Math.round(distanceM(middle, { lon: box[0], lat: box[1] })),
  };
}

function isPartOf(place, whole) {
  if (isPointer(place) && !isPointer(whole)) return distanceM(place, whole) <= NAMESAKE_M;
  const reachM = isPointer(place) ? 3 * SAME_PLACE_M : SAME_PLACE_M;
  const alike = place.type === whole.type || [place.type, whole.type].includes('other');
  return (
    distanceM(place, whole) <= reachM ||
    (alike && whole.reachM <= 300 && bboxContains(whole.box, place))
  );
}

/** Makes one of a place that is mapped as its grounds, its building and a point. */
export const mergePlaces = (places) =>
  Object.values(
    groupBy(places, ({ name, type }) => `${type === 'district'} ${nameKey(name)}`),
  ).flatMap((namesakes) => {
    const kept = [];
    for (const place of sortBy(namesakes, isPointer, ({ reachM }) => -reachM)) {
      const whole = kept.find((one) => isPartOf(place, one));
      if (!whole) kept.push(place);
      else if (!isPointer(place)) {
        whole.aliases = union(whole.aliases, place.aliases);
        whole.town ||= place.town;
        if (whole.type === 'other') whole.type = place.type;
      }
    }
    return kept.map(({ box: _box, ...place }) => place);
  });
