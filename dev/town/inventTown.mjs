import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { distanceM } from '../../domain/geo.js';
import { drawBoundaries } from './borders.mjs';
import { fixtureGeometry } from './fixtureGeometry.mjs';
import { DISTRICTS, nameAt, RIVER, TOWN } from './names.mjs';
import { numberHouses } from './numberHouses.mjs';
import { writePbf } from './writePbf.mjs';

export const INVENTED = {
  name: TOWN,
  center: { lat: 51.165, lon: 71.427 },
  regionNames: ['City center', 'Riverside', 'North industrial'],
};

const MAIN_ROAD = /^(motorway|trunk|primary|secondary|tertiary)$/;
const SIDE_ROAD = /^(residential|unclassified|living_street|pedestrian)$/;
const SHORTEST_NAMED_M = 200;

const fromCenter = (point) => distanceM(point, INVENTED.center);

/** Names each group of ways, from the center outward. */
function nameGroups(kind, groups) {
  const nearness = (ways) => min(ways.flatMap((way) => way.points.map(fromCenter)));
  sortBy(groups, nearness).forEach((ways, index) => {
    for (const way of ways) way.tags.name = nameAt(kind, index);
  });
}

const namesakes = (ways) =>
  Object.values(
    groupBy(
      ways.filter((way) => way.namesake),
      'namesake',
    ),
  );

function nameWays(ways) {
  const isMain = ({ tags }) => MAIN_ROAD.test(tags.highway);
  const isSide = ({ tags }) => SIDE_ROAD.test(tags.highway);
  const isLong = ({ points }) => distanceM(points[0], points.at(-1)) > SHORTEST_NAMED_M;
  const streets = namesakes(ways.filter((way) => isMain(way) || isSide(way)));
  const [main, side] = partition(streets, (street) => street.some(isMain));
  const nameless = ways.filter((way) => !way.namesake && isSide(way) && isLong(way));
  nameGroups('main', main);
  nameGroups('side', [...side, ...nameless.map((way) => [way])]);
  nameGroups('park', namesakes(ways.filter(({ tags }) => tags.leisure === 'park')));
  for (const { tags } of ways) if (tags.waterway === 'river') tags.name = RIVER;
}

function namePlaces(nodes) {
  const places = sortBy(
    nodes.filter((node) => node.tags?.place),
    fromCenter,
  );
  const districts = [...DISTRICTS];
  for (const place of places) place.tags = { place: 'suburb', name: districts.shift() };
  nodes.push({ id: nodes.length + 1, ...INVENTED.center, tags: { place: 'city', name: TOWN } });
}

/** Low archways and weak bridges, which a fire engine's route must go around. */
function restrictWays(ways) {
  for (const { tags } of ways) {
    if (!/^(service|residential)$/.test(tags.highway)) continue;
    if (tags.tunnel) tags.maxheight = '3';
    if (tags.bridge) tags.maxweight = '7.5';
  }
}

/** An .osm.pbf of an English-speaking town that does not exist, on a real city's shapes. */
export function inventTown() {
  const { nodes, ways } = fixtureGeometry();
  nameWays(ways);
  namePlaces(nodes);
  numberHouses(ways, INVENTED.center);
  restrictWays(ways);
  drawBoundaries(nodes, ways);
  return writePbf({
    nodes,
    ways: ways.map(({ points, tags }, i) => ({
      id: i + 1,
      refs: points.map(({ id }) => id),
      tags,
    })),
  });
}
