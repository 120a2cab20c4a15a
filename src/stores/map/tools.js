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

    peek(name, params) {
      const { tool, peeks, openTool } = get();
      const pickers = peeks.filter((peek) => peek.name === 'pick');
      if (!pickers.length && (!tool || tool.name === name)) openTool(name, params);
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
        const picker = entry('pick', { ...params, onPick: resolve });
        keepPeeks([...get().peeks, { ...picker, onGone: () => resolve(null) }]);
      }),
  };
}

export const topTool = ({ tool, peeks }) => peeks.at(-1) ?? tool;
