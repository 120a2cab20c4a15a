import compact from 'lodash/compact.js';
import { createStore } from '../store.js';

/**
 * The sheets over the map. `tool` is the one that the user opened. `peeks` lie over it for a moment
 * (search, layers, a tapped hydrant), and it comes back as it was when they close.
 */
export function createToolStore({ definitions, camera }) {
  const store = createStore({ tool: null, peeks: [] });
  const { setState: set, getState: get } = store;
  let opened = 0;
  const entry = (name, params = {}) => ({ name, params, key: opened++ });

  function setPeeks(peeks, more) {
    const dropped = get().peeks.filter((peek) => !peeks.includes(peek));
    set({ peeks, ...more });
    dropped.forEach((peek) => peek.onGone?.());
  }

  const actions = {
    openTool: (name, params) => setPeeks([], { tool: entry(name, params) }),

    /** A sheet takes the place of one of its own kind. With `over`, the open tool always stays. */
    peek(name, params, { over = false } = {}) {
      const { tool, peeks } = get();
      const stays = (open) =>
        (over && open === tool) || (open.name !== name && !definitions[open.name]?.passing);
      const [first, ...others] = [...compact([tool, ...peeks]).filter(stays), entry(name, params)];
      setPeeks(others, { tool: first });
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
