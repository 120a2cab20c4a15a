import { metresOf, tonnesOf } from './amounts.js';

const ALLOWED = new Set(['yes', 'designated', 'official', 'permissive']);
const FORBIDDEN = new Set(['no', 'military']);
const FOR_EMERGENCY = new Set([...ALLOWED, 'destination', 'private']);

// `maxheight=below_default` marks a low passage that has no sign.
const UNSIGNED_CLEARANCE_M = 3;
// Any road-legal axle passes this limit. Under it, the vehicle is taken to have two axles.
const FULL_AXLE_LOAD_T = 10;

/**
 * What the tags of a way or barrier say to a fire engine: 'emergency' (open to it by name),
 * 'open', 'bus' (closed but to buses), 'limited' (private, residents, forestry…), 'closed', or
 * undefined where they say nothing.
 */
export function accessOf(tags) {
  if (tags.emergency === 'no') return 'closed';
  const values = (tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access)?.split(/; ?/);
  if (
    FOR_EMERGENCY.has(tags.emergency) ||
    tags.service === 'emergency_access' ||
    values?.includes('emergency')
  ) {
    return 'emergency';
  }
  if (ALLOWED.has(tags.hgv)) return 'open';
  if (!values) return undefined;
  if (values.some((value) => ALLOWED.has(value))) return 'open';
  if (!values.every((value) => FORBIDDEN.has(value))) return 'limited';
  return ALLOWED.has(tags.bus ?? tags.psv) ? 'bus' : 'closed';
}

const VARIANTS = ['', ':hgv', ':forward', ':backward'];
const spellings = (...keys) => keys.flatMap((key) => VARIANTS.map((variant) => key + variant));
const SIGNS = {
  maxheight: spellings('maxheight'),
  maxwidth: spellings('maxwidth'),
  maxweight: spellings('maxweight', 'maxweightrating'),
};

function signed(tags, key, read) {
  const exception = tags[`${key}:emergency`];
  return exception ? read(exception) : Math.min(...SIGNS[key].map((sign) => read(tags[sign])));
}

/** The largest vehicle that may pass, as `{ heightM, widthM, weightT }` without the unlimited. */
export function limitsOf(tags) {
  const axleLoadT = tonnesOf(tags.maxaxleload);
  const limits = {
    heightM: Math.min(
      signed(tags, 'maxheight', metresOf),
      tags.maxheight === 'below_default' && !tags['maxheight:physical']
        ? UNSIGNED_CLEARANCE_M
        : metresOf(tags['maxheight:physical']),
    ),
    widthM: Math.min(
      signed(tags, 'maxwidth', metresOf),
      metresOf(tags['maxwidth:physical']),
      metresOf(tags.width),
    ),
    weightT: Math.min(
      signed(tags, 'maxweight', tonnesOf),
      axleLoadT < FULL_AXLE_LOAD_T ? 2 * axleLoadT : Infinity,
    ),
  };
  return Object.fromEntries(Object.entries(limits).filter(([, limit]) => limit < Infinity));
}
