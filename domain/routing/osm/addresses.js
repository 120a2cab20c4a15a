import { bboxCenter, bboxOf } from '../../geo.js';
import { interpolate } from './interpolation.js';
import { createPairTable } from './pairTable.js';
import { fillTowns } from './towns.js';

const TOWNS = new Set(['city', 'town', 'village']);
const LOCALITIES = new Set([
  ...TOWNS,
  ...['suburb', 'quarter', 'neighbourhood', 'square'],
  ...['hamlet', 'isolated_dwelling', 'farm', 'locality'],
]);
const NOT_STREETS = new Set(['proposed', 'platform', 'bus_stop', 'corridor', 'elevator', 'no']);

const houseOf = (tags) => ({
  street: tags['addr:street'] ?? tags['addr:place'] ?? '',
  number: tags['addr:housenumber'],
  postcode: tags['addr:postcode'] ?? '',
  town: tags['addr:city'] ?? '',
  lat: NaN,
  lon: NaN,
});

const named = (street, town = '') => ({
  street,
  number: '',
  postcode: '',
  town,
  lat: NaN,
  lon: NaN,
});

function entryOf(tags) {
  if (tags['addr:housenumber']) return houseOf(tags);
  if (!tags.name || !LOCALITIES.has(tags.place)) return null;
  return named(tags.name, TOWNS.has(tags.place) ? tags.name : '');
}

/** "12;14" and "12, 14" are two addresses at one place. */
function eachNumber(entry) {
  if (!/[;,]/.test(entry.number)) return entry;
  return entry.number.split(/\s*[;,]\s*(?=\d)/).map((number) => ({ ...entry, number }));
}

/** One entry for a street in each town that it runs through, on its most detailed way. */
function oncePerTown(streets) {
  const byDetail = streets.sort((a, b) => a.refs.length - b.refs.length).map(({ entry }) => entry);
  return [...new Map(byDetail.map((entry) => [`${entry.street}\n${entry.town}`, entry])).values()];
}

const isPlaced = (entry) => entry.street !== '' && !Number.isNaN(entry.lat);

/** Gathers `{ street, number, postcode, town, lat, lon }`. Streets and localities have no number. */
export function createAddressCollector() {
  const entries = { node: new Map(), way: new Map(), relation: new Map() };
  // Two opposite nodes of every way place a building that is mapped as a relation of ways.
  const corners = createPairTable(Float64Array);
  const outlines = [];
  const streets = [];
  const ranges = [];
  const streetRelations = [];

  function nameHousesByRelation() {
    for (const { tags, members } of streetRelations) {
      for (const { type, ref } of members) {
        const house = entries[type]?.get(ref);
        if (house) house.street ||= tags.name;
      }
    }
  }

  return {
    addNode(id, lat, lon, tags) {
      const entry = entryOf(tags);
      if (entry) entries.node.set(id, Object.assign(entry, { lat, lon }));
    },

    addWay({ id, refs, tags }) {
      corners.add(id, refs[0], refs[refs.length >> 1]);
      if (!tags) return;
      if (tags.highway && tags.name && !NOT_STREETS.has(tags.highway)) {
        streets.push({ entry: named(tags.name), refs });
      }
      if (tags['addr:interpolation']) ranges.push({ rule: tags['addr:interpolation'], refs });
      const entry = entryOf(tags);
      if (!entry) return;
      entries.way.set(id, entry);
      outlines.push({ entry, refs });
    },

    addRelation({ id, tags, members }) {
      if (tags.type === 'associatedStreet' && tags.name) streetRelations.push({ tags, members });
      const entry = tags['addr:housenumber'] && houseOf(tags);
      if (!entry) return;
      entries.relation.set(id, entry);
      outlines.push({ entry, ways: members.filter(({ type }) => type === 'way') });
    },

    finish(locate) {
      const pointsOf = (refs) => refs.map(locate).filter(Boolean);
      for (const { entry, ways, refs } of outlines) {
        const points = pointsOf(refs ?? ways.flatMap(({ ref }) => corners.get(ref) ?? []));
        Object.assign(entry, bboxCenter(bboxOf(points)));
      }
      for (const { entry, refs } of streets) {
        const points = pointsOf(refs);
        Object.assign(entry, points[points.length >> 1]);
      }
      nameHousesByRelation();
      const places = Object.values(entries)
        .flatMap((byId) => [...byId.values()])
        .concat(ranges.flatMap((range) => interpolate(range, entries.node, pointsOf)))
        .filter(isPlaced);
      const placedStreets = streets.filter(({ entry }) => isPlaced(entry));
      fillTowns(places.concat(placedStreets.map(({ entry }) => entry)));
      return places.flatMap(eachNumber).concat(oncePerTown(placedStreets));
    },
  };
}
