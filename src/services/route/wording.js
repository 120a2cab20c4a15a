import { bearingDeg, distanceM } from '../../../domain/geo.js';
import { closeBehind } from '../../../domain/routing/progress.js';
import { FOOT_M, MILE_M } from '../../../domain/units.js';

// Up to how many metres a unit is used, and the step that it is rounded to.
const SCALES = {
  metric: [
    [300, 'metres', 1, 10],
    [975, 'metres', 1, 50],
    [Infinity, 'kilometres', 1000, 0.1],
  ],
  us: [
    [975 * FOOT_M, 'feet', FOOT_M, 50],
    [Infinity, 'miles', MILE_M, 0.1],
  ],
};

function rounded(metres, units) {
  const [, unit, unitM, step] = SCALES[units].find(([belowM]) => metres < belowM);
  const amount = Number((Math.round(metres / unitM / step) * step).toFixed(1));
  return { amount, unit, metres: amount * unitM };
}

/** A distance in steps coarse enough not to flicker while driving. */
export const shownDistance = ({ format, units }, metres) =>
  format.distance(rounded(metres, units).metres);

function spokenDistance({ t, format, units }, metres) {
  const coarse = units === 'metric' && metres > 100 ? Math.round(metres / 50) * 50 : metres;
  const { amount, unit } = rounded(coarse, units);
  return t(`route.say.${unit}`, { count: amount, amount: format.number(amount, 1) });
}

/** "Turn left" */
export const actionOf = ({ t }, { type, exit }) =>
  t(`route.maneuver.${type}`, { exit: t([`route.exit.${exit}`, 'route.exit.later'], { exit }) });

/** "Mill Street", or "toward Harbour" */
export const roadOf = ({ t }, { street, toward }) =>
  toward ? t('route.toward', { toward }) : street;

function sentenceOf(text, maneuver) {
  const action = actionOf(text, maneuver);
  if (maneuver.type === 'arrive') return action;
  if (maneuver.toward) return `${action} ${roadOf(text, maneuver)}`;
  const named = maneuver.street && maneuver.type !== 'uturn';
  return named ? text.t('route.say.onto', { action, street: maneuver.street }) : action;
}

const midSentence = (sentence) => sentence[0].toLowerCase() + sentence.slice(1);

export function spokenCue(text, cue, { maneuvers }, { next, toNextM }) {
  const sentence = sentenceOf(text, maneuvers[next]);
  if (cue === 'ahead') {
    return text.t('route.say.ahead', {
      distance: spokenDistance(text, toNextM),
      action: midSentence(sentence),
    });
  }
  const following = closeBehind(maneuvers, next);
  if (!following) return sentence;
  return text.t('route.say.then', {
    first: sentence,
    second: midSentence(actionOf(text, following)),
  });
}

const warningOf =
  (say) =>
  (text, { kind, inM }) =>
    text.t(`route.hazard.${kind}.${inM > 0 ? 'ahead' : 'inside'}`, {
      distance: say(text, Math.max(inM, 10)),
    });

export const shownWarning = warningOf(shownDistance);
export const spokenWarning = warningOf(spokenDistance);

const AT_THE_DOOR_M = 50;

/** From a route's end to a destination that lies well off the road: `{ metres, degrees }`, or null. */
export function lastStretchOf(route, to) {
  const end = route.maneuvers.at(-1);
  const metres = distanceM(end, to);
  return metres > AT_THE_DOOR_M ? { metres, degrees: bearingDeg(end, to) } : null;
}

export function spokenArrival(text, route, to) {
  const stretch = route && lastStretchOf(route, to);
  if (!stretch) return text.t('route.arrived');
  return text.t('route.say.roadEnds', { distance: spokenDistance(text, stretch.metres) });
}
