// Words real places as dispatch would. The right answers come from the raw nodes and ways, not
// from the index under test.
import fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import { bboxCenter, bboxOf, distanceM } from '../../domain/geo.js';
import { foldText } from '../../domain/text.js';

// Namesakes within the first distance are one place. A result beyond the second is a wrong one.
const [ONE_PLACE_M, WRONG_M] = [60, 150];
const NAMED = ['amenity', 'shop', 'office', 'craft', 'tourism', 'leisure', 'natural', 'historic'];
const SHORT = [
  [/stra(ss|ß)e\b/, 'str.'],
  [/Stra(ss|ß)e\b/, 'Str.'],
  [/straat\b/, 'str'],
  [/Street\b/, 'St'],
  [/Avenue\b/, 'Ave'],
  [/Road\b/, 'Rd'],
  [/Drive\b/, 'Dr'],
  [/^(N)orth |^(S)outh |^(E)ast |^(W)est /, '$1$2$3$4 '],
  [/\b2nd\b/, 'Second'],
  [/\b5th\b/, 'Fifth'],
];
const STYLES = [
  (text) => text,
  (text) => text.toUpperCase(),
  (text) => text.replaceAll('ä', 'ae').replaceAll('ö', 'oe').replaceAll('ü', 'ue'),
];

const list = (...parts) => parts.filter(Boolean).join(', ');
const ifPlain = (number, form) => (/^\d+$/.test(number) ? form : number);
const WORDINGS = {
  house: [
    ({ street, number, town }) => list(`${street} ${number}`, town),
    ({ street, number, town }) => list(`${street} ${number}`, '2. OG', town),
    ({ street, number, town }) => `${list(town, `${street} ${number}`)} (Hinterhaus)`,
    ({ street, number, town, postcode }) =>
      list(town && `${postcode} ${town} - ${town}`, `${street} ${number}`),
    ({ street, number, town }) => list(`${street} Nr. ${ifPlain(number, `0${number}`)}`, town),
    ({ street, number, town }) => list(`${street} ${ifPlain(number, `${number}.000`)}`, town),
    ({ street, number, town }) =>
      list(`${street} ${number} Top 7`, town, town && 'Rauch aus Fenster'),
    ({ street, number, town, postcode }) =>
      list(`${number} ${street} Apt 4B`, town, town && `PA ${postcode}`),
    ({ street, number, town }) =>
      `${list(`${number} ${street}`, '3rd floor', town)} (caller waits outside)`,
    ({ street, number }) => `${street} ${number}`,
  ],
  junction: [
    ...[' / ', '/', ' & ', ' and ', ' at ', ' Ecke '].map(
      (joint) =>
        ({ street, cross, town }) =>
          list(street + joint + cross, town),
    ),
    ({ street, cross }) => `Corner of ${cross} and ${street}`,
    ({ street, cross, town }) => `${list(town, `Kreuzung ${street} / ${cross}`)} (zwei Fahrzeuge)`,
  ],
  named: [
    ({ name }) => name,
    ({ name, town }) => list(name, town),
    ({ name, town }) => list(town, name, '1. OG'),
    ({ name }) => `${name} (caller waits outside)`,
  ],
};

const keyOf = (...names) =>
  names.map((name) => foldText(name).replace(/[^\p{L}\d]/gu, '')).join('|');

function placesIn(items) {
  const nodes = new Map(items.filter(({ refs }) => !refs).map((node) => [node.id, node]));
  const streetsAt = new Map();
  const places = [];
  for (const { id, refs = [id], tags } of items.filter((item) => item.tags)) {
    const points = refs.map((ref) => nodes.get(ref)).filter(Boolean);
    if (!points.length) continue;
    const at = bboxCenter(bboxOf(points));
    const { name, 'addr:street': street, 'addr:housenumber': number } = tags;
    const common = { ...at, sizeM: distanceM(at, points[0]), town: tags['addr:city'] ?? '' };
    if (street && /^\d[^;,]*$/.test(number)) {
      const postcode = tags['addr:postcode'] ?? '';
      places.push({
        ...common,
        kind: 'house',
        key: keyOf(street, number),
        street,
        number,
        postcode,
      });
    }
    if (
      !name ||
      tags.highway === 'bus_stop' ||
      tags.public_transport ||
      tags.tourism === 'information'
    )
      continue;
    const kind = !tags.highway && NAMED.some((key) => tags[key]) ? 'named' : 'namesake';
    places.push({
      ...common,
      kind,
      key: keyOf(name),
      name,
      isArea: Boolean(tags.highway || tags.place),
    });
    if (
      tags.highway &&
      refs.length > 1 &&
      !['proposed', 'platform', 'corridor'].includes(tags.highway)
    )
      for (const point of points)
        streetsAt.set(point, (streetsAt.get(point) ?? new Set()).add(name));
  }
  const housesOf = groupBy(places, 'street');
  for (const [{ lat, lon }, names] of streetsAt) {
    for (const [street, cross] of [...names].flatMap((a) => [...names].map((b) => [a, b]))) {
      if (keyOf(street) >= keyOf(cross)) continue;
      const town =
        housesOf[street]?.find((house) => distanceM(house, { lat, lon }) < 50)?.town ?? '';
      places.push({
        kind: 'junction',
        key: keyOf(street, cross, ''),
        lat,
        lon,
        sizeM: 0,
        street,
        cross,
        town,
      });
    }
  }
  return places;
}

/** `count` wordings of the places among nodes and ways, as `{ text, place, ambiguous }`. */
export function wordPlaces(items, seed, count) {
  const places = placesIn(items);
  const [byKind, byKey] = [groupBy(places, 'kind'), groupBy(places, 'key')];
  const kinds = ['house', 'house', 'junction', 'named'].filter((kind) => byKind[kind]);
  const dice = fc.noBias(fc.array(fc.nat(), { minLength: 5, maxLength: 5 }));
  return fc.sample(dice, { seed, numRuns: count }).map((throws) => {
    const pick = (options) => options[throws.pop() % options.length];
    const place = pick(byKind[pick(kinds)]);
    const forms = pick([[], SHORT]);
    const shorten = (name = '') => forms.reduce((text, form) => text.replace(...form), name);
    const wording = pick(WORDINGS[place.kind]);
    const town = wording(place) === wording({ ...place, town: '' }) ? '' : place.town;
    const ambiguous = byKey[place.key].some(
      (other) =>
        other.isArea ||
        (distanceM(other, place) > ONE_PLACE_M && (!town || !other.town || other.town === town)),
    );
    const text = pick(STYLES)(
      wording({ ...place, street: shorten(place.street), cross: shorten(place.cross) }),
    );
    return { text, place, ambiguous };
  });
}

/** The wordings that `locate(text)` places wrongly, and the unambiguous ones that it leaves out. */
export function scoreWordings(wordings, locate) {
  const tried = wordings.map((wording) => ({ ...wording, found: locate(wording.text) }));
  const clear = tried.filter(({ ambiguous }) => !ambiguous);
  return {
    clear,
    missed: clear.filter(({ found }) => !found),
    wrong: tried.filter(
      ({ found, place }) => found && distanceM(found, place) > WRONG_M + place.sizeM,
    ),
  };
}
