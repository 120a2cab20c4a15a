import { isoNow } from '../../services/isoNow.js';
import { createHoldSwitch, untilAborted } from '../../services/lifetime.js';
import { createStore, onChange } from '../store.js';

/** The incident that this device works on. Only its user chooses one, and closing it ends the choice. */
export function createIncidentStore({ records, prefs, session, device, signal }) {
  let chosenId = prefs.get('activeIncidentId');
  const holdLock = createHoldSwitch(session.actions.holdLock);
  const save = (fields) => records.actions.save('incidents', fields);

  const store = createStore({ active: null, closedElsewhere: null }, (set) => ({
    acknowledgeClosing: () => set({ closedElsewhere: null }),
    activate(id) {
      choose(id);
      set({ closedElsewhere: null });
      refresh();
    },
    /** Creates an incident and makes it the active one. */
    async create(fields) {
      const created = await save({ ...fields, status: 'active', createdAt: isoNow(device.clock) });
      store.actions.activate(created.id);
      return created;
    },
    change: (id, fields) => save({ ...fields, id }),
    async close(id) {
      const wasChosen = chosenId === id;
      if (wasChosen) store.actions.activate(null);
      try {
        await save({ id, status: 'closed', closedAt: isoNow(device.clock) });
      } catch (error) {
        if (wasChosen) store.actions.activate(id);
        throw error;
      }
    },
    reopen: (id) => save({ id, status: 'active', closedAt: null }),
  }));

  function choose(id) {
    chosenId = id;
    prefs.set('activeIncidentId', id);
  }

  function refresh() {
    const chosen = chosenId && records.actions.find('incidents', chosenId);
    const active = chosen && !chosen.deleted && chosen.status === 'active' ? chosen : null;
    if (chosen && !active) {
      choose(null);
      store.setState({ active, closedElsewhere: chosen });
    }
    if (active !== store.getState().active) store.setState({ active });
    holdLock(Boolean(active));
  }

  refresh();
  untilAborted(signal, onChange(records, ['incidents'], refresh), () => holdLock(false));
  return store;
}
