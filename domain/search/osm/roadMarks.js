import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { bearingDeg } from '../../geo.js';
import { parseDecimal } from '../../text.js';

/** A road's numbers. Bare digits would read as a house number. */
export const roadNumbers = (ref = '') =>
  compact(ref.split(';').map((one) => one.trim())).map((one) =>
    /^\d/.test(one) ? `Route ${one}` : one,
  );

export const isRoadMark = ({ highway }) =>
  highway === 'motorway_junction' || highway === 'milestone';

function headingAt(id, { refs }, locate) {
  const at = Math.max(1, refs.indexOf(id));
  const [from, to] = [locate(refs[at - 1]), locate(refs[at])];
  return from && to ? Math.round(bearingDeg(from, to)) : undefined;
}

function exitsAt({ id, tags }, ways, locate) {
  const labels = compact([tags.ref, tags.name]);
  if (!labels.length) return [];
  const forms = uniq([labels.join(' '), ...labels]).map((label) => `Exit ${label}`);
  const through = ways.filter(({ numbers }) => numbers.length);
  const roads = uniq(through.flatMap(({ numbers }) => numbers));
  const [name, ...aliases] = [
    ...roads.flatMap((road) => forms.flatMap((form) => [`${road} ${form}`, `${form} ${road}`])),
    ...forms,
  ];
  return [
    { type: 'exit', name, aliases, heading: through[0] && headingAt(id, through[0], locate) },
  ];
}

function distanceMarksAt({ tags }, ways) {
  const [, value, unit] = /^(\d+(?:[.,]\d+)?) ?(km|mi)?/.exec(tags.distance ?? tags.pk ?? '') ?? [];
  if (!value) return [];
  const type = unit === 'mi' ? 'mile' : 'km';
  const mark = `${type} ${parseDecimal(value)}`;
  const onRoads = uniq(ways.flatMap(({ numbers }) => numbers));
  return (onRoads.length ? onRoads : roadNumbers(tags.ref)).map((road) => ({
    type,
    name: `${road} ${mark}`,
    aliases: [`${mark} ${road}`],
  }));
}

/** The places that an exit or a milestone makes with the numbered `ways` through its node. */
export const placesOfMark = (mark, ways, locate) =>
  (mark.tags.highway === 'milestone' ? distanceMarksAt : exitsAt)(mark, ways, locate).map(
    (place) => ({
      ...place,
      town: '',
      lat: mark.lat,
      lon: mark.lon,
    }),
  );
