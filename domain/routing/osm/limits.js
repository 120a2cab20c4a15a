import { accessRulesOf } from './access.js';
import { metresOf, tonnesOf } from './amounts.js';
import { rulesOf } from './conditions.js';

// `maxheight=below_default` marks a low passage that has no sign.
const UNSIGNED_CLEARANCE_M = 3;
// Any road-legal axle passes this limit. Under it, the vehicle is taken to have two axles.
const FULL_AXLE_LOAD_T = 10;

const VARIANTS = ['', ':hgv', ':forward', ':backward'];
const spellings = (...keys) => keys.flatMap((key) => VARIANTS.map((variant) => key + variant));
const SIGNS = {
  height: spellings('maxheight'),
  width: spellings('maxwidth'),
  weight: spellings('maxweight', 'maxweightrating'),
};
const ABOVE_SIZE = /^(height|width|weight)(?:rating)? ?>=? ?([\d.,]+ ?\S*)$/;
const MAY_LIMIT = /^max(?!speed)|^width$|:conditional$/;
const FOR_CALLERS = /destination|delivery/;

const isForEmergency = ({ condition }) => condition.includes('emergency');

/** A weight limit that holds only at times, or not for callers, is there to keep a street quiet. */
export const keepsLorriesAway = (tags) =>
  rulesOf(tags, 'maxweight').some((rule) => !isForEmergency(rule));

/** The limit that signs set to an engine's 'height', 'width' or 'weight'. */
function signed(tags, size, read) {
  const rules = rulesOf(tags, `max${size}`);
  const exception = tags[`max${size}:emergency`] ?? rules.find(isForEmergency)?.value;
  if (exception) return read(exception);
  const bans = accessRulesOf(tags).flatMap(({ value, condition }) => {
    const [, banned, amount] = ABOVE_SIZE.exec(condition) ?? [];
    return value === 'no' && banned === size ? amount : [];
  });
  const always = Math.min(...[...SIGNS[size].map((sign) => tags[sign]), ...bans].map(read));
  const amountsOf = (some) => some.map(({ value }) => read(value));
  if (size !== 'weight' || tags.bridge) return Math.min(always, ...amountsOf(rules));
  return Math.max(
    always,
    ...amountsOf(rules.filter(({ condition }) => FOR_CALLERS.test(condition))),
  );
}

/** The largest vehicle that may pass, as `{ heightM, widthM, weightT }` without the unlimited. */
export function limitsOf(tags) {
  if (!Object.keys(tags).some((key) => MAY_LIMIT.test(key))) return {};
  const axleLoadT = tonnesOf(tags.maxaxleload);
  const limits = {
    heightM: Math.min(
      signed(tags, 'height', metresOf),
      tags.maxheight === 'below_default' && !tags['maxheight:physical']
        ? UNSIGNED_CLEARANCE_M
        : metresOf(tags['maxheight:physical']),
    ),
    widthM: Math.min(
      signed(tags, 'width', metresOf),
      metresOf(tags['maxwidth:physical']),
      metresOf(tags.width),
    ),
    weightT: Math.min(
      signed(tags, 'weight', tonnesOf),
      axleLoadT < FULL_AXLE_LOAD_T ? 2 * axleLoadT : Infinity,
    ),
  };
  return Object.fromEntries(Object.entries(limits).filter(([, limit]) => limit < Infinity));
}
