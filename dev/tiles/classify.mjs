import { bboxOf, distanceM } from '../../domain/geo.js';
import { lineFeature, pointFeature, polygonFeature, toPosition } from '../../domain/geojson.js';
import { middleOf } from '../town/shapes.mjs';

// Each rule is [class, the tag values that have it, the first zoom that shows it].
const ROADS = [
  ['motorway', /^(motorway|trunk)(_link)?$/, 6],
  ['main', /^(primary|secondary)(_link)?$/, 8],
  ['through', /^tertiary(_link)?$/, 10],
  ['street', /^(residential|unclassified|living_street)$/, 11],
  ['lane', /^(service|pedestrian)$/, 13],
  ['path', /^(track|path|footway|cycleway|steps)$/, 14],
];
const LAND = [
  ['water', /^(water|riverbank|reservoir|basin)$/],
  ['wood', /^(forest|wood|scrub|orchard)$/],
  ['park', /^(park|garden|village_green|cemetery|recreation_ground|pitch|stadium|playground)$/],
  ['grass', /^(grass|grassland|meadow|allotments|vineyard|wetland|common)$/],
  ['works', /^(industrial|railway|garages|quarry|landfill|military)$/],
];
const WATERWAYS = [
  ['river', /^(river|canal)$/, 8],
  ['stream', /^(stream|ditch)$/, 13],
];
const PLACES = [
  ['town', /^(city|town)$/, 4],
  ['village', /^(village|suburb)$/, 10],
  ['quarter', /^(hamlet|neighbourhood|quarter)$/, 12],
];

const ruleFor = (rules, ...values) =>
  rules.find(([, pattern]) => values.some((value) => value && pattern.test(value)));

/** The zoom from which an area is a few pixels wide. */
function visibleFrom(points) {
  const [west, south, east, north] = bboxOf(points);
  const acrossM = distanceM({ lat: south, lon: west }, { lat: north, lon: east });
  return Math.min(14, Math.max(4, Math.ceil(Math.log2(300_000 / acrossM))));
}

const line = ({ points }, properties) => lineFeature(points.map(toPosition), properties);
const spot = ({ points }, properties) => pointFeature(middleOf(points), properties);
const surface = ({ points, holes }, properties) =>
  polygonFeature(
    [points, ...holes].map((ring) => ring.map(toPosition)),
    properties,
  );

function* surfacesOf(shape) {
  const { building, natural, waterway, leisure, landuse, name } = shape.tags;
  const land = ruleFor(LAND, natural, waterway, leisure, landuse)?.[0];
  if (building) yield ['building', 13, surface(shape)];
  if (!land) return;
  const zoom = visibleFrom(shape.points);
  yield [land === 'water' ? 'water' : 'land', zoom, surface(shape, { class: land })];
  if (name && leisure === 'park') yield ['place', 14, spot(shape, { class: 'park', name })];
}

function* linesOf(shape) {
  const { highway, waterway, railway, tunnel, name } = shape.tags;
  const named = name ? { name } : {};
  const [road, stream] = [ruleFor(ROADS, highway), ruleFor(WATERWAYS, waterway)];
  if (road) yield ['road', road[2], line(shape, { class: road[0], ...named })];
  if (tunnel) return;
  if (stream) yield ['waterway', stream[2], line(shape, { class: stream[0], ...named })];
  if (railway === 'rail') yield ['rail', 11, line(shape)];
}

/** What a shape of an extract adds to the map, each as `[layer, first zoom, GeoJSON feature]`. */
export function* classify(shape) {
  const { place, name, 'addr:housenumber': number } = shape.tags;
  const settlement = name && shape.form === 'point' && ruleFor(PLACES, place);
  if (settlement) yield ['place', settlement[2], spot(shape, { class: settlement[0], name })];
  if (number) yield ['house_number', 16, spot(shape, { number })];
  if (shape.form === 'ring') yield* surfacesOf(shape);
  if (shape.form !== 'point') yield* linesOf(shape);
}
