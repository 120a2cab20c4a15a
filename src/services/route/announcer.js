import compact from 'lodash/compact.js';
import { createCues } from '../../../domain/routing/cues.js';
import { createText } from '../../locales/index.js';
import { describeStop, spokenCue, spokenStatus, spokenWarning } from './wording.js';

const HAZARD_NEAR_M = 250;

/** A hazard is told when it is first known, when it is near, and on entering it. */
const urgencyOf = ({ inM }) => Number(inM <= HAZARD_NEAR_M) + Number(inM === 0);

/** Returns the function that speaks what has changed from one state of guidance to the next. */
export function createAnnouncer(speech) {
  let cued = null;
  let toldStop = null;
  let told = {};

  function sentencesFor(text, now, before) {
    const { status, route, progress, warnings } = now;
    if (now.gpsLost) return before.gpsLost ? [] : [text.t('route.noGps')];
    const sentences = status === before.status ? [] : compact([spokenStatus(text, now)]);
    if (status === 'guiding' && !now.rerouting) {
      if (route !== cued?.route) cued = { route, cueAt: createCues(route) };
      const cue = cued.cueAt(progress, now.from.speedMs);
      if (cue) sentences.push(spokenCue(text, cue, route, progress));
    }
    const stop = route?.stop && describeStop(text, route.stop);
    if (stop && stop !== toldStop) sentences.push(stop);
    toldStop = stop;
    const fresh = warnings.filter((one) => !(told[one.kind] >= urgencyOf(one)));
    // Urgency falls again only for a hazard well ahead, or a position that jitters would repeat it.
    const toldOf = (one) =>
      one.inM > 2 * HAZARD_NEAR_M ? 0 : Math.max(urgencyOf(one), told[one.kind] ?? 0);
    told = Object.fromEntries(warnings.map((one) => [one.kind, toldOf(one)]));
    return sentences.concat(fresh.map((one) => spokenWarning(text, one)));
  }

  return (now, before, { language, units, muted }) => {
    if (now.status === 'idle') {
      speech.stop();
      [told, toldStop] = [{}, null];
    }
    // A route from a chosen start is read, not driven.
    if (!now.from?.live) return;
    const sentences = sentencesFor(createText({ language, units }), now, before);
    if (!muted) sentences.forEach((sentence) => speech.say(sentence, language));
  };
}
