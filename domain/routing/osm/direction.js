import { isClosedToward } from './access.js';
import { rulesOf } from './conditions.js';

const DIRECTIONS = new Map(
  Object.entries({ yes: 1, true: 1, 1: 1, '-1': -1, reverse: -1, no: 0, false: 0, 0: 0 }),
);

export const isRoundabout = ({ junction }) => junction === 'roundabout' || junction === 'circular';

/**
 * How an engine may drive a way at every hour: 1 along its nodes, -1 against them, 0 both ways, or
 * null where the traffic changes its direction.
 */
export function directionOf(tags, access) {
  const own = tags['oneway:emergency'];
  const oneway = own ?? tags['oneway:motor_vehicle'] ?? tags['oneway:vehicle'] ?? tags.oneway;
  if (oneway === 'reversible') return null;
  const usual = DIRECTIONS.get(oneway) ?? Number(isRoundabout(tags) || tags.highway === 'motorway');
  if (own) return usual;

  const signs = [usual, ...rulesOf(tags, 'oneway').map(({ value }) => DIRECTIONS.get(value))];
  const isBarred = (side) => access !== 'emergency' && isClosedToward(tags, side);
  const onlyAlong = signs.includes(1) || isBarred('backward');
  const onlyAgainst = signs.includes(-1) || isBarred('forward');
  return onlyAlong && onlyAgainst ? null : Number(onlyAlong) - Number(onlyAgainst);
}
