import { containerRows, guideOf, materialsNumbered, toxicRows } from './hazmat/lookUp.js';

export const WINDS = ['low', 'moderate', 'high'];
export const CONTAINERS = [
  'rail',
  'truck',
  'nurseTank',
  'tonCylinders',
  'cylindersOrTon',
  'cylinders',
];

export function windClassOf(windSpeedMs) {
  const kmh = Math.round(windSpeedMs * 36) / 10;
  if (kmh < 10) return 'low';
  return kmh > 20 ? 'high' : 'moderate';
}

const narrowed = (all, fits) => (all.some(fits) ? all.filter(fits) : all);

/** Of `[ifNo, ifYes]`, the one that `answer` names, or both while it is not known. */
const either = (pair, answer) => narrowed(pair, (_, at) => Boolean(at) === answer);

/** The guidebook's entries that a spill may be: the one named `material`, or else all of its number. */
export const materialsOf = ({ un, material }) =>
  narrowed(
    materialsNumbered(String(un).replace(/^\s*UN\W*|\s+/gi, '')),
    ({ name }) => name === material,
  );

const tableCase = (isolateM, km) => ({
  isolateM: Number(isolateM),
  downwindM: Math.round(parseFloat(km) * 1000),
  further: km.endsWith('+'),
});

const containerCases = (un, { container, wind, night }) =>
  narrowed(containerRows(un), (row) => row.container === container).flatMap((row) =>
    narrowed(night === false ? row.day : row.night, (_, at) => WINDS[at] === wind).map((km) =>
      tableCase(row.isolateM, km),
    ),
  );

const toxicCases = (row, spill) =>
  either([row.small, row.large], spill.large).flatMap(([isolateM, ...dayAndNight]) =>
    isolateM
      ? either(dayAndNight, spill.night).map((km) => tableCase(isolateM, km))
      : containerCases(row.un, spill),
  );

const isNamedSolid = (name) => /\bsolids?\b/i.test(name) && !/molten/i.test(name);

function guideCase(material, { large, solid }) {
  const guide = guideOf(material);
  const isolateM = solid || isNamedSolid(material.name) ? guide.solidM : guide.isolateM;
  if (large === false) return { isolateM, downwindM: 0 };
  return { isolateM: Math.max(isolateM, guide.largeAroundM), downwindM: guide.largeDownwindM };
}

function materialCases(material, spill) {
  // A general name, such as "Toxic liquid, n.o.s.", may be any that Table 1 lists under its number.
  const rows = narrowed(toxicRows(material.un), ({ name }) => name === material.name.toLowerCase());
  const grounds = either(['on land', 'in water'], spill.inWater);
  const cases = grounds.flatMap((ground) => {
    const holding = rows.filter(({ spilled = ground }) => spilled === ground);
    return holding.length
      ? holding.flatMap((row) => toxicCases(row, spill))
      : guideCase(material, spill);
  });
  return spill.fire ? [...cases, { isolateM: guideOf(material).fireM, downwindM: 0 }] : cases;
}

const casesOf = (spill) => materialsOf(spill).flatMap((material) => materialCases(material, spill));

/**
 * The Emergency Response Guidebook's distances for `{ un, large, night }`, or null for a number that
 * it does not list. `downwindM` is 0 where it gives none. `material`, `container`, `wind`, `inWater`
 * and `solid` narrow the case down. What is not given counts as its worst case, apart from `fire`.
 */
export function isolationFor(spill) {
  const cases = casesOf(spill);
  const worst = (distance) => Math.max(...cases.map((each) => each[distance]));
  return cases.length ? { isolateM: worst('isolateM'), downwindM: worst('downwindM') } : null;
}

/** Whether the guidebook marks the downwind distance with a plus. */
export const reachesFurther = (spill) => casesOf(spill).some(({ further }) => further);

/** Whether the distances differ between these `answers` to `field`, so that it is worth asking. */
export const dependsOn = (spill, field, answers) =>
  new Set(answers.map((answer) => JSON.stringify(isolationFor({ ...spill, [field]: answer }))))
    .size > 1;
