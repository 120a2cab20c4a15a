const kindsOf = (form, ...names) => names.map((name) => ({ name, form }));

/** All that our own map shows. Files hold a kind's place in this list, so new ones go at its end. */
export const KINDS = [
  ...kindsOf('area', 'building', 'water', 'wood', 'park', 'grass', 'works', 'settled'),
  ...kindsOf('line', 'motorway', 'main', 'through', 'street', 'lane', 'track', 'path', 'tunnel'),
  ...kindsOf('line', 'rail', 'tram', 'river', 'stream'),
  ...kindsOf('point', 'town', 'village', 'quarter', 'green', 'lake', 'number'),
];

export const KIND = Object.fromEntries(KINDS.map(({ name }, code) => [name, code]));
