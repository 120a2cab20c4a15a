/**
 * The sheets over the map. `tool` is the one that the user opened. `peeks` lie over it for a moment
 * (search, layers, a tapped hydrant), and it comes back as it was when they close.
 */
export function createToolSlice(set, get) {
  let opened = 0;
  const entry = (name, params = {}) => ({ name, params, key: opened++ });

  function keepPeeks(peeks, more) {
    const dropped = get().peeks.filter((peek) => !peeks.includes(peek));
    set({ peeks, ...more });
    dropped.forEach((peek) => peek.onGone?.());
  }

  return {
    tool: null,
    peeks: [],

    openTool: (name, params) => keepPeeks([], { tool: entry(name, params) }),

    /** A sheet replaces one of its own kind, unless it asks to lie `over` it. */
    peek(name, params, { over = false } = {}) {
      const { tool, peeks, openTool } = get();
      const pickers = peeks.filter((peek) => peek.name === 'pick');
      const replaces = !tool || [name, 'layers', 'search'].includes(tool.name);
      if (replaces && !over && !pickers.length) openTool(name, params);
      else keepPeeks([...pickers, entry(name, params)]);
    },

    closeTool() {
      const { peeks, holdStill } = get();
      holdStill();
      if (peeks.length) keepPeeks(peeks.slice(0, -1));
      else set({ tool: null });
    },

    pickPoint: (params) =>
      new Promise((resolve) => {
        const picker = { ...entry('pick', { ...params, onPick }), onGone: () => resolve(null) };
        function onPick(place) {
          resolve(place);
          keepPeeks(get().peeks.filter((peek) => peek !== picker));
        }
        get().setFollowing(false);
        keepPeeks([...get().peeks, picker]);
      }),
  };
}

export const topTool = ({ tool, peeks }) => peeks.at(-1) ?? tool;
