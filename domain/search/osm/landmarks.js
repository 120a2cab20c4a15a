import compact from 'lodash/compact.js';
import uniqBy from 'lodash/uniqBy.js';
import { isRoundabout } from '../../routing/osm/direction.js';
import { townFinder } from '../../routing/osm/towns.js';
import { inRow } from '../addressTable.js';
import { wordSet } from '../words.js';
import { junctionsOf, waysByNode } from './junctions.js';
import { describePlace, mergePlaces, placeAmong } from './namedPlaces.js';
import { isRoadMark, placesOfMark, roadNumbers } from './roadMarks.js';

const NOT_ROADS = wordSet('proposed platform bus_stop corridor elevator no');
const NUMBERED = /^(motorway|trunk|primary|secondary|tertiary)$/;

function roadOf({ refs, tags }) {
  if (!tags.highway || NOT_ROADS.has(tags.highway)) return null;
  const numbers = NUMBERED.test(tags.highway) ? roadNumbers(tags.ref) : [];
  const names = compact([tags.name, ...numbers]);
  const circular = isRoundabout(tags);
  return names.length || circular ? { refs, names, numbers, circular } : null;
}

/**
 * Gathers what search finds beside addresses, each as `{ type, town, lat, lon }`. A `junction` has
 * its `streets`. A numbered `road` has its `name`, and so has a place, of any other type.
 */
export function createLandmarkCollector() {
  const places = [];
  const roads = [];
  const marks = [];
  function addPlace(tags, where) {
    const place = describePlace(tags);
    if (place) places.push({ place, ...where });
  }

  return {
    addNode(id, lat, lon, tags) {
      if (isRoadMark(tags)) marks.push({ id, lat, lon, tags });
      else addPlace(tags, { refs: [id] });
    },

    addWay(way) {
      if (!way.tags) return;
      const road = roadOf(way);
      if (road) roads.push(road);
      else addPlace(way.tags, { refs: way.refs });
    },

    addRelation({ tags, members }) {
      if (tags.type === 'multipolygon')
        addPlace(tags, { ways: members.filter(({ type }) => type === 'way') });
    },

    finish(locate, refsOf, { addresses }) {
      const pointsOf = (refs) => Array.from(refs ?? [], locate).filter(Boolean);
      const located = places.flatMap(({ place, refs, ways }) => {
        const points = ways ? ways.flatMap(({ ref }) => pointsOf(refsOf(ref))) : pointsOf(refs);
        return points.length ? placeAmong(place, points) : [];
      });
      const byNode = waysByNode(
        roads,
        marks.map(({ id }) => id),
      );
      const landmarks = [
        ...mergePlaces(located),
        ...marks.flatMap((mark) => placesOfMark(mark, byNode.get(mark.id), locate)),
        ...junctionsOf(roads, byNode, locate),
      ];
      const numbered = roads.flatMap(({ numbers, refs }) => {
        const point = numbers.length > 0 && locate(refs[refs.length >> 1]);
        return point ? numbers.map((name) => ({ type: 'road', name, town: '', ...point })) : [];
      });
      const all = landmarks.concat(numbered);
      const townOf = townFinder(inRow(addresses, all));
      for (const one of all) one.town ||= townOf(one);
      return landmarks.concat(uniqBy(numbered, ({ name, town }) => `${name}\n${town}`));
    },
  };
}
