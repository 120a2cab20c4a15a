import difference from 'lodash/difference.js';
import { untilAborted } from '../lifetime.js';

/**
 * Gives `ring(name, ids, kind)`, by which each caller says what it has waiting. The device rings while
 * anything waits, and starts anew for each new id. It has the drill's sound only if all are drills.
 */
export function createRinger({ device: { sound }, signal }) {
  const calls = new Map();
  let sounding = null;

  function ring(name, ids, kind = 'alarm') {
    const isNews = difference(ids, calls.get(name)?.ids).length > 0;
    calls.set(name, { ids, kind });
    const kinds = [...calls.values()].flatMap((call) => (call.ids.length > 0 ? call.kind : []));
    const wanted = signal.aborted
      ? null
      : (['alarm', 'drill'].find((one) => kinds.includes(one)) ?? null);
    if (wanted && (isNews || wanted !== sounding)) sound.ring(wanted);
    if (!wanted && sounding) sound.stop();
    sounding = wanted;
  }

  untilAborted(signal, () => sounding && sound.stop());
  return ring;
}
