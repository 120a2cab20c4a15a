import omit from 'lodash/omit.js';
import pLimit from 'p-limit';

const MARKS = 'regions';

/**
 * The regions that were chosen for this device, by id and in the order they were asked for. Each is
 * `{ held, paused, progress, marked }`.
 *
 * A full disk refuses to store the shorter list after a deletion, but still lets a file go. So each
 * choice is also `marked` by an empty file, and one that has lost its mark was withdrawn.
 */
export function createChoices({ files, log, prefs, signal, onChange }) {
  const all = () => prefs.get('regionDownloads');
  const oneAtATime = pLimit(1);
  const inOrder = (work) =>
    oneAtATime(work).catch((error) => signal.aborted || log.error('region not marked', error));

  function save(choices) {
    if (signal.aborted) return;
    prefs.set('regionDownloads', choices);
    onChange();
  }
  const change = (id, fields) => save({ ...all(), [id]: { ...all()[id], ...fields } });
  const amend = (id, fields) => all()[id] && change(id, fields);

  async function mark(id) {
    await files.write(`${MARKS}/${id}`, new Uint8Array());
    amend(id, { marked: true });
  }

  return {
    all,
    amend,
    add(id, fields) {
      change(id, { paused: false, ...fields });
      inOrder(() => mark(id));
    },
    remove(id) {
      inOrder(() => files.remove(`${MARKS}/${id}`));
      save(omit(all(), id));
    },
    /** To be called once it is known what is held, since a whole map is never dropped. */
    dropWithdrawn: () =>
      inOrder(async () => {
        const unmarked = Object.keys(omit(all(), await files.list(MARKS)));
        const withdrawn = unmarked.filter((id) => all()[id]?.marked && !all()[id].held);
        if (withdrawn.length > 0) save(omit(all(), withdrawn));
        for (const id of unmarked) if (all()[id]) await mark(id);
      }),
  };
}
