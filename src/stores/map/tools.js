import compact from 'lodash/compact.js';
import { createStore } from '../store.js';

/**
 * The sheets over the map. `tool` is the one that the user opened. `peeks` lie over it for a moment
 * (search, layers, a tapped hydrant), and it comes back as it was when they close.
 */
export function createToolStore({ definitions, camera }) {
  const store = createStore({ tool: null, peeks: [] });
  const { setState: set, getState: get } = store;
  const guards = new Map();
  let opened = 0;
  const entry = (name, params = {}) => ({ name, params, key: opened++ });

  function setPeeks(peeks, more) {
    const dropped = get().peeks.filter((peek) => !peeks.includes(peek));
    set({ peeks, ...more });
    dropped.forEach((peek) => peek.onGone?.());
  }

  const sheets = () => compact([get().tool, ...get().peeks]);
  const setSheets = ([tool, ...peeks]) => setPeeks(peeks, { tool });
  const unsavedBeside = (kept) =>
    sheets().filter((sheet) => guards.has(sheet.key) && !kept.includes(sheet));

  /** A form that the user keeps comes to the front. */
  async function mayDrop(forms) {
    for (const form of forms.reverse()) {
      if (await (guards.get(form.key)?.() ?? true)) {
        guards.delete(form.key);
        continue;
      }
      const at = sheets().indexOf(form);
      if (at >= 0) setSheets(sheets().slice(0, at + 1));
      return false;
    }
    return true;
  }

  function replaceWith(next) {
    const forms = unsavedBeside(next);
    if (forms.length) mayDrop(forms).then((agreed) => agreed && setSheets(next));
    else setSheets(next);
  }

  const actions = {
    openTool: (name, params) => replaceWith([entry(name, params)]),

    /** Until the returned function is called, no sheet replaces the sheet `key` unless `ask()` agrees. */
    guard(key, ask) {
      guards.set(key, ask);
      return () => void guards.delete(key);
    },

    /** Asks now what `openTool` would ask, for a caller that changes more than the sheet. */
    mayReplaceAll: () => mayDrop(unsavedBeside([])),

    /** A sheet takes the place of one of its own kind. With `over`, the open tool always stays. */
    peek(name, params, { over = false } = {}) {
      const { tool } = get();
      const stays = (open) =>
        (over && open === tool) || (open.name !== name && !definitions[open.name]?.passing);
      replaceWith([...sheets().filter(stays), entry(name, params)]);
    },

    closeTool() {
      const { peeks } = get();
      camera.actions.holdStill();
      if (peeks.length) setPeeks(peeks.slice(0, -1));
      else set({ tool: null });
    },

    pickPoint: (params) =>
      new Promise((resolve) => {
        const picker = { ...entry('pick', { ...params, onPick }), onGone: () => resolve(null) };
        function onPick(place) {
          resolve(place);
          setPeeks(get().peeks.filter((peek) => peek !== picker));
        }
        camera.actions.setFollowing(false);
        setPeeks([...get().peeks, picker]);
      }),
  };
  return { ...store, actions };
}

export const isOpen = ({ tool, peeks }, name) => [tool, ...peeks].some((one) => one?.name === name);

export const topTool = ({ tool, peeks }) => peeks.at(-1) ?? tool;
