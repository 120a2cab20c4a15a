import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import pickBy from 'lodash/pickBy.js';
import union from 'lodash/union.js';
import { untilAborted } from '../../services/lifetime.js';
import { createStore, onChange } from '../store.js';

/** Dispatch's first message is also logged as a note, but the incident's sheet shows it already. */
const cameWithAlarm = ({ createdAt, text }, incident) =>
  createdAt === incident?.createdAt && incident?.message?.includes(text);

/**
 * The log's notes as this device has them. `drafts` holds what is being typed for each incident. Of
 * the active incident, `unread` counts the notes not yet seen, and those that wait to be dismissed
 * are in `urgent`, which sound, or in `ownUrgent`, newest first. All go by id and not by time.
 */
export function createNotepadStore({ records, incident, prefs, device, ring, signal }) {
  const marked = (incidentId, name) => prefs.get('noteMarks')[incidentId]?.[name] ?? [];
  const notesOf = (id) => records.getState().notes.filter(({ incidentId }) => incidentId === id);

  /** Marks notes as 'own', 'read' or 'dismissed'. The marks leave the device with their incident. */
  function mark(incidentId, name, ids) {
    const all = union(marked(incidentId, name), ids);
    if (all.length === marked(incidentId, name).length) return;
    const isHeld = (_, id) => !records.getState().complete || records.actions.find('incidents', id);
    const kept = pickBy(prefs.get('noteMarks'), isHeld);
    prefs.set('noteMarks', { ...kept, [incidentId]: { ...kept[incidentId], [name]: all } });
    refresh();
  }

  const initial = { drafts: {}, unread: 0, urgent: [], ownUrgent: [] };
  const store = createStore(
    { ...initial, showsDrawing: prefs.get('logShowsDrawing') },
    (set, get) => {
      const type = (incidentId, text) => set({ drafts: { ...get().drafts, [incidentId]: text } });

      /** Saves the draft, or another `text`, which leaves the draft as it is. */
      async function add(incidentId, { text = get().drafts[incidentId], urgent } = {}) {
        const id = device.ids.next();
        const isDraft = text === get().drafts[incidentId];
        if (isDraft) type(incidentId, '');
        mark(incidentId, 'own', [id]);
        try {
          await records.actions.save('notes', { id, incidentId, text, urgent });
        } catch (error) {
          if (isDraft) type(incidentId, text);
          throw error;
        }
      }

      return {
        type,
        add,
        markRead: (incidentId) =>
          mark(
            incidentId,
            'read',
            notesOf(incidentId).map(({ id }) => id),
          ),
        dismiss: ({ incidentId, id }) => mark(incidentId, 'dismissed', [id]),
        showDrawing(showsDrawing) {
          set({ showsDrawing });
          prefs.set('logShowsDrawing', showsDrawing);
        },
      };
    },
  );

  function refresh() {
    const { active } = incident.getState();
    const incidentId = active?.id;
    const [own, read, dismissed] = ['own', 'read', 'dismissed'].map(
      (name) => new Set(marked(incidentId, name)),
    );
    const notes = orderBy(
      notesOf(incidentId).filter(({ id }) => !dismissed.has(id)),
      'createdAt',
      'desc',
    );
    const [sent, received] = partition(notes, ({ id }) => own.has(id));
    const urgent = received.filter((note) => note.urgent);
    store.setState({
      unread: received.filter((note) => !read.has(note.id) && !cameWithAlarm(note, active)).length,
      urgent,
      ownUrgent: sent.filter((note) => note.urgent),
    });
    ring(
      'notes',
      urgent.map(({ id }) => id),
    );
  }

  refresh();
  untilAborted(
    signal,
    onChange(records, ['notes'], refresh),
    onChange(incident, ['active'], refresh),
  );
  return store;
}
