import { setTimeout as sleep } from 'node:timers/promises';
import { changeRecords } from '../../../../backend/src/services/records.js';
import { intercept } from '../../support/index.mjs';
import {} from '../support.mjs';

const HOUR = 3_600_000;

export const marksOf = (note) => note.text.split(' ');

/**
 * What can happen next in a schedule, each as often as it is listed. Every edit adds a new mark to
 * the text that its author saw, so the final texts show whether any edit was lost or doubled.
 */
export function createSteps({ dice, backends, org, incidentId, stragglers, history }) {
  const newMark = () => `m${history.marks.push(`m${history.marks.length}`) - 1}`;
  const touch = (id, author) =>
    history.authors.set(id, new Set(history.authors.get(id)).add(author));

  async function create(app) {
    const { id } = await app.records.actions.save('notes', { incidentId, text: newMark() });
    touch(id, app);
  }

  const onANote = (act) => (app) => {
    const note = dice.pick(app.records.getState().notes.slice(0, 3));
    if (!note) return create(app);
    touch(note.id, app);
    return act(app.records.actions, note);
  };
  const addMark = ({ save }, { id, text }) => save('notes', { id, text: `${text} ${newMark()}` });
  const edit = onANote(addMark);
  const remove = onANote((records, note) => {
    history.deletedMarks.push(...marksOf(note));
    return records.remove('notes', note.id);
  });

  // Begins before the next steps' transactions and, if the server let it, would commit after them.
  function commitSlowly() {
    const text = newMark();
    history.serverMarks.push(text);
    const holdMs = dice.below(40);
    const write = (batch) => batch.save('notes', [{ incidentId, text }]).then(() => sleep(holdMs));
    history.commits.push(changeRecords(dice.pick(backends).context, org.admin.user, write));
  }

  const sync = (app) => app.sync.actions.syncNow();
  // The device hears of the others' versions underneath an edit that it could not send, and goes on.
  async function editUnheard(app) {
    const mend = intercept(app, ({ route }, send) =>
      route === 'POST /sync' ? Promise.reject(new Error('cut')) : send(),
    );
    await edit(app);
    await sync(app);
    const note = app.records.getState().notes.find(({ syncState }) => syncState === 'local');
    if (note) await addMark(app.records.actions, note);
    mend();
  }

  const toggleLink = (app) => app.device.network.setConnected(dice.below(3) > 0);
  const skewClock = (app) => app.device.clock.advance((dice.below(25) - 12) * HOUR);
  const restart = (app) => app.restart();
  const deliverStraggler = () => stragglers.splice(dice.below(stragglers.length), 1)[0]?.();

  return [
    create,
    edit,
    edit,
    edit,
    edit,
    editUnheard,
    editUnheard,
    remove,
    sync,
    sync,
    sync,
    toggleLink,
    toggleLink,
    skewClock,
    restart,
    deliverStraggler,
    commitSlowly,
  ];
}
