import { KIND } from '../kinds.js';

const tableOf = (valuesByKind) =>
  new Map(
    Object.entries(valuesByKind).flatMap(([kind, values]) =>
      values.split(' ').map((value) => [value, KIND[kind]]),
    ),
  );

const LAND = tableOf({
  water: 'water riverbank dock reservoir basin swimming_pool',
  wood: 'forest wood scrub orchard',
  park: 'park garden village_green cemetery recreation_ground pitch stadium playground',
  grass: 'grass grassland meadow heath allotments vineyard wetland common',
  works: 'industrial railway garages quarry landfill military',
  settled: 'residential commercial retail farmyard',
});
const ROADS = tableOf({
  motorway: 'motorway motorway_link trunk trunk_link',
  main: 'primary primary_link secondary secondary_link',
  through: 'tertiary tertiary_link',
  street: 'residential unclassified living_street busway road',
  lane: 'service pedestrian',
  track: 'track',
  path: 'path footway cycleway bridleway steps',
});
const RAILWAYS = tableOf({ rail: 'rail narrow_gauge', tram: 'tram light_rail subway funicular' });
const WATERWAYS = tableOf({ river: 'river canal coastline', stream: 'stream ditch drain' });
const PLACES = tableOf({
  town: 'city town',
  village: 'village suburb',
  quarter: 'hamlet neighbourhood quarter isolated_dwelling',
});
const BESIDE_ROADS = new Set(['sidewalk', 'crossing']);

const isSet = (value) => value !== undefined && value !== 'no';
const isBuried = ({ tunnel, location }) =>
  (isSet(tunnel) && tunnel !== 'building_passage') || location === 'underground';

// Each gives a kind, or undefined for what the map does not show.

export const placeKind = ({ name, place }) => (name ? PLACES.get(place) : undefined);

export function areaKind(tags) {
  if (isBuried(tags)) return undefined;
  if (isSet(tags.building)) return KIND.building;
  const { natural, waterway, leisure, landuse } = tags;
  return LAND.get(natural) ?? LAND.get(waterway) ?? LAND.get(leisure) ?? LAND.get(landuse);
}

export function lineKind(tags) {
  if (tags.area === 'yes' || BESIDE_ROADS.has(tags.footway)) return undefined;
  const road = ROADS.get(tags.highway);
  if (isBuried(tags)) return road <= KIND.street ? KIND.tunnel : undefined;
  return road ?? RAILWAYS.get(tags.railway) ?? WATERWAYS.get(tags.waterway ?? tags.natural);
}
