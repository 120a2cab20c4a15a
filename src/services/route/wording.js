import truncate from 'lodash/truncate.js';
import { distanceM } from '../../../domain/geo.js';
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
export const actionOf = ({ t }, { type, exit, ending }) =>
  ending
    ? t(`route.ending.${ending}`)
    : t(`route.maneuver.${type}`, {
        exit: t([`route.exit.${exit}`, 'route.exit.later'], { exit }),
      });

/** "Mill Street", or "toward Harbour" */
const roadOf = ({ t }, { street, toward }) => (toward ? t('route.toward', { toward }) : street);

/** Where a maneuver leads: onto a road, or to the destination. */
export const placeOf = (text, maneuver, to) =>
  maneuver.type === 'arrive' && !maneuver.ending ? to.title : roadOf(text, maneuver);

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

const BRIEF_TITLE = { length: 40, separator: ' ', omission: '…' };

/** Words about an obstacle, with the name of its incident or its road. */
export const titled = ({ t }, words, title) =>
  title ? t('route.titled', { words, title: truncate(title, BRIEF_TITLE) }) : words;

const warningOf =
  (say) =>
  (text, { kind, title, inM }) => {
    const distance = say(text, Math.max(inM, 10));
    return titled(
      text,
      text.t(`route.hazard.${kind}.${inM > 0 ? 'ahead' : 'inside'}`, { distance }),
      title,
    );
  };

export const shownWarning = warningOf(shownDistance);
export const spokenWarning = warningOf(spokenDistance);

/** "The route ends at the edge of the danger area (Leak). That is upwind." */
export function describeStop(text, { kind, title, holdsGoal, side }) {
  const { t } = text;
  const where = `${titled(text, t(`route.hazard.${kind}.stop`), title)}.`;
  const more = holdsGoal ? side && t(`route.stop.${side}`) : t('route.stop.noWayRound');
  return more ? `${where} ${more}` : where;
}

/** What is said on entering a status, if anything. */
export function spokenStatus(text, { status, from, to, route }) {
  const away = (key, point) =>
    text.t(key, { distance: spokenDistance(text, distanceM(from, point)) });
  if (status === 'arrived') return text.t('route.arrived');
  if (status === 'direct') return text.t(route ? 'route.say.edge' : 'route.say.direct');
  if (status === 'joining') return away('route.say.joining', route.maneuvers[0]);
  if (status === 'near') return away('route.say.near', to);
  if (status !== 'halted') return null;
  return text.t('route.say.halted', { obstacle: text.t(`route.obstacle.${route.stop.kind}`) });
}
