import isEmpty from 'lodash/isEmpty.js';
import { accessOf } from './access.js';
import { rulesOf } from './conditions.js';
import { limitsOf } from './limits.js';

const DRIVEN_THROUGH = new Set([
  'no',
  'entrance',
  'cattle_grid',
  'border_control',
  'toll_booth',
  'height_restrictor',
  'sally_port',
  'arch',
  // These stop cars and let a lorry's track and clearance pass.
  'bus_trap',
  'sump_buster',
]);
const GATES = new Set([
  'gate',
  'lift_gate',
  'swing_gate',
  'sliding_gate',
  'sliding_beam',
  'bump_gate',
  'hampshire_gate',
]);
const MOVABLE_BOLLARDS = new Set(['removable', 'foldable', 'rising', 'flexible']);
const LOW_KERBS = new Set(['lowered', 'flush', 'no']);

const GATE_S = 20;
const UNLOCKING_S = 60;
const FORCING_S = 300;

export const BLOCKED = { blocked: true };

const isLockedAtTimes = (tags, access) =>
  access === 'timed' ||
  access === 'seasonal' ||
  (tags.opening_hours ?? '24/7') !== '24/7' ||
  rulesOf(tags, 'locked').some(({ value }) => value === 'yes');

/** Seconds to get through, or null where an engine cannot. */
function delayOf(tags) {
  const access = accessOf(tags);
  const isGate = GATES.has(tags.barrier);
  if (tags.emergency === 'no') return null;
  if (tags.barrier === 'kerb' && (!tags.kerb || LOW_KERBS.has(tags.kerb))) return 0;
  if (DRIVEN_THROUGH.has(tags.barrier)) return access === 'closed' ? null : 0;
  if (access === 'emergency') return GATE_S;
  if (MOVABLE_BOLLARDS.has(tags.bollard)) return UNLOCKING_S;
  if (access === 'closed' || tags.locked === 'yes') return null;
  if (isGate && isLockedAtTimes(tags, access)) return FORCING_S;
  if (isGate) return access === 'limited' ? UNLOCKING_S : GATE_S;
  // A bare `access=yes` on a stile or a block is meant for walkers and cyclists.
  return access === 'open' && (tags.motorcar ?? tags.motor_vehicle) ? GATE_S : null;
}

/** What a node does to a road: `BLOCKED`, a gate `{ delayS, ...limits }`, or null for nothing. */
export function barrierOf(tags) {
  if (!(tags.barrier ?? tags.maxheight ?? tags.maxwidth ?? tags.maxweight)) return null;
  const delayS = tags.barrier ? delayOf(tags) : 0;
  if (delayS === null) return BLOCKED;
  const unsigned = tags.barrier === 'height_restrictor' && { maxheight: 'below_default' };
  // The width on a bollard is the gap beside it while it stands.
  const limits = tags.barrier === 'bollard' ? {} : limitsOf({ ...unsigned, ...tags });
  return delayS === 0 && isEmpty(limits) ? null : { delayS, ...limits };
}
