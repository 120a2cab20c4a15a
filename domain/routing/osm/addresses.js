import mapValues from 'lodash/mapValues.js';
import { bboxCenter, bboxOf } from '../../geo.js';
import { createAddressTable } from '../../search/addressTable.js';
import { interpolate } from './interpolation.js';
import { townFinder } from './towns.js';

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
  if (!/[;,]/.test(entry.number)) return [entry];
  return entry.number.split(/\s*[;,]\s*(?=\d)/).map((number) => ({ ...entry, number }));
}

/** One entry for a street in each town that it runs through, on its most detailed way. */
function oncePerTown(streets) {
  const byDetail = streets.sort((a, b) => a.refs.length - b.refs.length).map(({ entry }) => entry);
  return [...new Map(byDetail.map((entry) => [`${entry.street}\n${entry.town}`, entry])).values()];
}

const isPlaced = (entry) => !Number.isNaN(entry.lat);

/**
 * Gathers `{ street, number, postcode, town, lat, lon }`. Streets and localities have no number. A
 * house that names no street cannot be searched for, but the map shows its number.
 */
export function createAddressCollector() {
  // Lists, since a Map by id would take more memory than the entries themselves.
  const ids = { node: [], way: [], relation: [] };
  const entries = mapValues(ids, () => createAddressTable());
  const relationWays = [];
  const streets = [];
  const ranges = [];
  const streetOfMember = { node: new Map(), way: new Map(), relation: new Map() };

  function keep(type, id, entry) {
    entries[type].push(entry);
    ids[type].push(id);
  }

  function entryAt(type, nth) {
    const entry = entries[type].at(nth);
    entry.street ||= streetOfMember[type].get(ids[type][nth]) ?? '';
    return entry;
  }

  function interpolated(pointsOf) {
    const houses = new Map(ranges.flatMap(({ refs }) => refs.map((ref) => [ref])));
    ids.node.forEach((id, nth) => houses.has(id) && houses.set(id, entryAt('node', nth)));
    return ranges.flatMap((range) => interpolate(range, houses, pointsOf));
  }

  return {
    addNode(id, lat, lon, tags) {
      const entry = entryOf(tags);
      if (entry) keep('node', id, Object.assign(entry, { lat, lon }));
    },

    addWay({ id, refs, tags }) {
      if (!tags) return;
      if (tags.highway && tags.name && !NOT_STREETS.has(tags.highway)) {
        streets.push({ entry: named(tags.name), refs });
      }
      if (tags['addr:interpolation']) ranges.push({ rule: tags['addr:interpolation'], refs });
      const entry = entryOf(tags);
      if (entry) keep('way', id, entry);
    },

    addRelation({ id, tags, members }) {
      if (tags.type === 'associatedStreet' && tags.name) {
        for (const { type, ref } of members) {
          const names = streetOfMember[type];
          if (names && !names.has(ref)) names.set(ref, tags.name);
        }
      }
      if (!tags['addr:housenumber']) return;
      keep('relation', id, houseOf(tags));
      relationWays.push(members.filter(({ type }) => type === 'way').map(({ ref }) => ref));
    },

    finish(locate, refsOf) {
      const pointsOf = (refs) => refs.map(locate).filter(Boolean);
      const places = createAddressTable();
      function place(entry, refs) {
        if (refs) Object.assign(entry, bboxCenter(bboxOf(pointsOf(refs))));
        if (isPlaced(entry)) eachNumber(entry).forEach(places.push);
      }
      ids.node.forEach((_, nth) => place(entryAt('node', nth)));
      ids.way.forEach((id, nth) => place(entryAt('way', nth), refsOf(id)));
      relationWays.forEach((ways, nth) => place(entryAt('relation', nth), ways.flatMap(refsOf)));
      for (const entry of interpolated(pointsOf)) place(entry);

      const townOf = townFinder(places);
      places.forEach(
        (entry, row) => entry.town || places.put(row, { ...entry, town: townOf(entry) }),
      );
      for (const { entry, refs } of streets) {
        const points = pointsOf(refs);
        Object.assign(entry, points[points.length >> 1]);
        if (isPlaced(entry)) entry.town = townOf(entry);
      }
      oncePerTown(streets.filter(({ entry }) => isPlaced(entry))).forEach(places.push);
      return places;
    },
  };
}
