import { firstTag, rulesOf } from './conditions.js';

// The keys that speak to an engine. Each overrides those after it.
const MODES = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const keysFor = (side) => ['emergency', 'bus', 'psv', ...MODES].map((mode) => `${mode}:${side}`);
const SIDES = { forward: keysFor('forward'), backward: keysFor('backward') };

const ALLOWED = new Set(['yes', 'designated', 'official', 'permissive']);
const FORBIDDEN = new Set(['no', 'military']);
const FOR_EMERGENCY = new Set([...ALLOWED, 'destination', 'private']);

const takesBuses = (tags) => ALLOWED.has(tags.bus ?? tags.psv);

/** Whether a way is closed 'forward' or 'backward'. */
export const isClosedToward = (tags, side) =>
  firstTag(tags, SIDES[side]) === 'no' && !takesBuses(tags);

function accessBy(values) {
  if (values.some((value) => ALLOWED.has(value))) return 'open';
  return values.every((value) => FORBIDDEN.has(value)) ? 'closed' : 'limited';
}

/** The conditional access rules that no more particular key overrides. */
export function accessRulesOf(tags) {
  const rules = [];
  for (const mode of MODES) {
    rules.push(...rulesOf(tags, mode));
    if (tags[mode]) break;
  }
  return rules;
}

/** A road graph knows no time, so this is what a driver must reckon with at any hour. */
function atAnyHour(usual, tags) {
  // A rule such as "weight>7.5" is a limit.
  const rules = accessRulesOf(tags).filter(({ condition }) => !/[<>]/.test(condition));
  const changes = rules.filter(({ value }) => FORBIDDEN.has(value) !== (usual === 'closed'));
  if (changes.length > 0) return changes.some(({ seasonal }) => seasonal) ? 'seasonal' : 'timed';
  return usual !== 'closed' && rules.some(({ value }) => !ALLOWED.has(value)) ? 'limited' : usual;
}

/**
 * What the tags of a way or barrier say to a fire engine: 'emergency' (open to it by name),
 * 'open', 'bus' (closed but to buses), 'limited' (private, residents, forestry…), 'timed' (closed
 * at some hours), 'seasonal' (closed for days or months), 'closed', or undefined where they say
 * nothing.
 */
export function accessOf(tags) {
  if (tags.emergency === 'no') return 'closed';
  const values = firstTag(tags, MODES)?.split(/; ?/);
  if (
    FOR_EMERGENCY.has(tags.emergency) ||
    tags.service === 'emergency_access' ||
    values?.includes('emergency')
  ) {
    return 'emergency';
  }
  if (ALLOWED.has(tags.hgv)) return 'open';
  const access = atAnyHour(values && accessBy(values), tags);
  return (access === 'closed' || access === 'timed') && takesBuses(tags) ? 'bus' : access;
}
