import { firstTag, rulesOf } from './conditions.js';

const KEYS = [
  'restriction:emergency',
  'restriction:hgv',
  'restriction:motorcar',
  'restriction:motor_vehicle',
  'restriction',
];
const RULE = /^(no|only)_(left_turn|right_turn|straight_on|u_turn|entry|exit)(?!_on_red)/;

/** A relation as a turn restriction that binds an engine, or null. */
export function restrictionOf({ tags, members }) {
  if (!tags.type?.startsWith('restriction') || tags.except?.includes('emergency')) return null;
  // The router knows no time of day, so it keeps to a timed rule at all hours.
  const [timed] = KEYS.flatMap((key) => rulesOf(tags, key));
  const rule = RULE.exec(firstTag(tags, KEYS) ?? timed?.value ?? '');
  if (!rule) return null;
  const refs = (role, type) =>
    members.filter((member) => member.role === role && member.type === type).map(({ ref }) => ref);
  return {
    only: rule[1] === 'only',
    turn: rule[2],
    fromWays: refs('from', 'way'),
    viaNode: refs('via', 'node')[0],
    viaWays: refs('via', 'way'),
    toWays: refs('to', 'way'),
  };
}
