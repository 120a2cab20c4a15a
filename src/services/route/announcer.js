import { createCues } from '../../../domain/routing/cues.js';
import { createText } from '../../locales/index.js';
import { spokenArrival, spokenCue, spokenWarning } from './wording.js';

/** Returns the listener that speaks what changes in the guidance store. */
export function createAnnouncer({ device, settings }) {
  let cueAt;

  function sentencesFor(text, now, before) {
    const { status, route, progress, warnings } = now;
    const entered = (wanted) => status === wanted && before.status !== wanted;
    const sentences = [];
    if (entered('arrived')) sentences.push(spokenArrival(text, route, now.to));
    if (entered('direct')) sentences.push(text.t('route.say.direct'));
    if (status === 'guiding' && !now.rerouting) {
      if (route !== before.route) cueAt = createCues(route);
      const cue = cueAt(progress, now.from.speedMs);
      if (cue) sentences.push(spokenCue(text, cue, route, progress));
    }
    const isKnown = ({ kind, inM }) =>
      before.warnings.some((old) => old.kind === kind && (inM > 0 || old.inM === 0));
    return sentences.concat(
      warnings.filter((one) => !isKnown(one)).map((one) => spokenWarning(text, one)),
    );
  }

  return (now, before) => {
    if (now.status === 'idle') device.speech.stop();
    // A route from a chosen start is read, not driven.
    if (!now.from?.live) return;
    const { language, units, muted } = settings.getState();
    const sentences = sentencesFor(createText({ language, units }), now, before);
    if (!muted) sentences.forEach((sentence) => device.speech.say(sentence, language));
  };
}
