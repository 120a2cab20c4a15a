import omit from 'lodash/omit.js';

/**
 * The regions that were chosen for this device, by id and in the order they were asked for. Each is
 * `{ held, paused, progress }`.
 */
export function createChoices({ prefs, signal, onChange }) {
  const all = () => prefs.get('regionDownloads');

  function save(choices) {
    if (signal.aborted) return;
    prefs.set('regionDownloads', choices);
    onChange();
  }
  const change = (id, fields) => save({ ...all(), [id]: { ...all()[id], ...fields } });

  return {
    all,
    heldAreas: () => Object.values(all()).flatMap(({ held }) => held ?? []),
    add: (id, fields) => change(id, { paused: false, ...fields }),
    amend: (id, fields) => all()[id] && change(id, fields),
    remove: (id) => save(omit(all(), id)),
  };
}
