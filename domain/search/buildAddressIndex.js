import { around } from 'geokdbush';
import compact from 'lodash/compact.js';
import minBy from 'lodash/minBy.js';
import uniq from 'lodash/uniq.js';
import { bboxCenter } from '../geo.js';
import { indexPoints } from '../nearest.js';
import { groupStreets } from './groupStreets.js';
import { packHouses, toSteps } from './houses.js';
import { indexTerms } from './terms.js';

export const ADDRESS_INDEX_VERSION = 1;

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

/** Each street's place in `towns`; negative where the town is only that of a neighbour. */
function townNumbers(streets, towns) {
  const numbers = new Map(towns.map((town, number) => [town, number]));
  const known = streets.filter((street) => street.town);
  if (!known.length) return streets.map(() => 0);
  const index = indexPoints(known);
  return streets.map(({ town, lat, lon }) => {
    if (town) return numbers.get(town);
    const neighbour = known[around(index, lon, lat, 1, TOWN_REACH_KM)[0]];
    return neighbour ? -numbers.get(neighbour.town) : 0;
  });
}

/**
 * Turns `[{ street, number, postcode, town, lat, lon }]` into a JSON value that is searched just as
 * it is parsed. `streets` holds one column for each field. A number of '' names only the street.
 */
export function buildAddressIndex(addresses) {
  const streets = groupStreets(addresses).map((street) => ({
    ...street,
    ...pointOn(street),
    postcodes: uniq(compact(street.addresses.map((address) => address.postcode))),
  }));
  const towns = uniq(['', ...streets.map((street) => street.town)]);
  const names = streets.map((street) => street.name);
  return {
    version: ADDRESS_INDEX_VERSION,
    towns,
    townTerms: indexTerms(towns),
    streetTerms: indexTerms(names),
    streets: {
      name: names,
      town: townNumbers(streets, towns),
      north: streets.map(({ lat }) => toSteps(lat)),
      east: streets.map(({ lon }) => toSteps(lon)),
      reach: streets.map(
        ({ lat, lon, box }) =>
          toSteps(Math.max(lon - box[0], lat - box[1], box[2] - lon, box[3] - lat)) + 1,
      ),
      postcodes: streets.map(({ postcodes }) =>
        postcodes.map((code) => `;${code.replaceAll(';', ',')}`).join(''),
      ),
      houses: streets.map((street) => packHouses(street.addresses, street, street.postcodes)),
    },
  };
}
