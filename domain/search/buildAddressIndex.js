import { around } from 'geokdbush';
import compact from 'lodash/compact.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import { bboxCenter } from '../geo.js';
import { indexPoints } from '../nearest.js';
import { ADDRESS_INDEX_VERSION } from './addressBook.js';
import { writesNumberFirst } from './addressOrder.js';
import { inRow } from './addressTable.js';
import { groupStreets } from './groupStreets.js';
import { packHouses, toSteps } from './houses.js';
import { indexTerms } from './terms.js';

const TOWN_REACH_KM = 2;

/** The house or piece of road nearest to the middle, since a bent street's middle lies off it. */
function pointOn({ box, addresses }) {
  const middle = bboxCenter(box);
  const { lat, lon } = minBy(
    addresses,
    (one) => (one.lat - middle.lat) ** 2 + (one.lon - middle.lon) ** 2,
  );
  return { lat, lon };
}

/** A street without its addresses, so that those of a county need never be objects together. */
function packStreet({ name, town, box, addresses }) {
  const point = pointOn({ box, addresses });
  const postcodes = uniq(compact(addresses.map(({ postcode }) => postcode)));
  const houses = packHouses(addresses, point, postcodes);
  const met = addresses.filter(({ junction }) => junction >= 0).map(({ junction }) => junction);
  return { name, town, box, ...point, postcodes, houses, junctions: uniq(met).join() };
}

/** Each street's place in `towns`; negative where the town is only that of a neighbour. */
function townNumbers(streets, numbers) {
  const known = streets.filter((street) => street.town);
  if (!known.length) return streets.map(() => 0);
  const index = indexPoints(known);
  return streets.map(({ town, lat, lon }) => {
    if (town) return numbers.get(town);
    const neighbour = known[around(index, lon, lat, 1, TOWN_REACH_KM)[0]];
    return neighbour ? -numbers.get(neighbour.town) : 0;
  });
}

/** Junctions and numbered roads as points of their streets, which the streets then keep. */
function streetPoints(junctions, roads) {
  const point = (street, { town, lat, lon }, junction) => ({
    street,
    number: '',
    town,
    lat,
    lon,
    junction,
  });
  return [
    ...roads.map((road) => point(road.name, road)),
    ...junctions.flatMap((one, number) => one.streets.map((name) => point(name, one, number))),
  ];
}

const positionsOf = (points) => ({
  north: points.map(({ lat }) => toSteps(lat)),
  east: points.map(({ lon }) => toSteps(lon)),
});

/**
 * Turns `[{ street, number, postcode, town, lat, lon }]` into a JSON value that is searched just as
 * it is parsed. `streets` holds one column for each field. A number of '' names only the street.
 * `landmarks` are what `createLandmarkCollector` gathers.
 */
export function buildAddressIndex(addresses, landmarks = []) {
  const [junctions, named] = partition(landmarks, { type: 'junction' });
  const [roads, places] = partition(named, { type: 'road' });
  const points = inRow(addresses, streetPoints(junctions, roads));
  const streets = Array.from(groupStreets(points), packStreet);
  const towns = uniq(['', ...[...streets, ...places].map(({ town }) => town)]);
  const townNumber = new Map(towns.map((town, number) => [town, number]));
  const names = streets.map((street) => street.name);
  return {
    version: ADDRESS_INDEX_VERSION,
    towns,
    townTerms: indexTerms(towns),
    streetTerms: indexTerms(names),
    streets: {
      name: names,
      town: townNumbers(streets, townNumber),
      ...positionsOf(streets),
      reach: streets.map(
        ({ lat, lon, box }) =>
          toSteps(Math.max(lon - box[0], lat - box[1], box[2] - lon, box[3] - lat)) + 1,
      ),
      postcodes: streets.map(({ postcodes }) =>
        postcodes.map((code) => `;${code.replaceAll(';', ',')}`).join(''),
      ),
      houses: streets.map((street) => street.houses),
      numberFirst: streets.map((street) => Number(writesNumberFirst(street))),
      junctions: streets.map((street) => street.junctions),
    },
    junctions: positionsOf(junctions),
    placeTerms: indexTerms(places.map(({ name, aliases = [] }) => [name, ...aliases])),
    places: {
      name: places.map(({ name }) => name),
      type: places.map(({ type }) => type),
      town: places.map(({ town }) => townNumber.get(town)),
      ...positionsOf(places),
      reachM: places.map(({ reachM = 0 }) => reachM),
      heading: places.map(({ heading = -1 }) => heading),
    },
  };
}
