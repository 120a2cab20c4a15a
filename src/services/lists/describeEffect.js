import { COLLECTIONS, nameOf } from '../../../domain/collections.js';
import { distanceM } from '../../../domain/geo.js';

/** A place by name, with what the list's `values` would change in it: "H-7: 800 l/min → 900 l/min". */
export function describeEffect(collection, { place, values }, text) {
  const after = { ...place, ...values };
  const [from, to] = [place, after].map((each) =>
    COLLECTIONS[collection].facts(each, text, () => null),
  );
  const differences = Object.keys(to)
    .filter((fact) => (from[fact] || '') !== (to[fact] || ''))
    .map((fact) =>
      fact === 'position'
        ? text.t('lists.namesakes.away', {
            distance: text.format.distance(distanceM(place, after)),
          })
        : `${from[fact] || '–'} → ${to[fact] || '–'}`,
    );
  if (place.deleted) differences.push(text.t('lists.wasDeleted'));
  return [nameOf(collection, place, text), differences.join(', ')].filter(Boolean).join(': ');
}
