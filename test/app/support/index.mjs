import { createCore } from '../../../src/stores/wiring.js';
import { createFakeDevice } from '../../fakes/index.js';

const PATIENCE_MS = 300_000;

/** Resolves to the first truthy result of `test` on a store's state. */
export function when(store, test) {
  const late = new Error(`The store never met ${test}`);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(late), PATIENCE_MS);
    const unsubscribe = store.subscribe(look);
    function look(state) {
      const result = test(state);
      if (!result) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }
    look(store.getState());
  });
}

/** Lets `answer(request, send)` stand between the app and the network. Returns the undo. */
export function intercept({ device: { network } }, answer) {
  const real = network.fetch;
  network.fetch = async (url, options) =>
    answer(
      {
        ...options,
        route: `${options.method} ${new URL(url).pathname}`,
        query: new URL(url).searchParams,
      },
      () => real(url, options),
    );
  return () => Object.assign(network, { fetch: real });
}

export const filesUnder = ({ device }, start) =>
  [...device.files.entries.keys()].filter((path) => path.startsWith(start));

/**
 * Starts the app's real core on a fake device, and stops it when the test `t` ends. With `as`, it
 * is signed in and synced.
 * The result has the services of the core and of the open account, also after a `restart()`.
 */
export async function openApp(t, { backend, as, device: given, mapParts }) {
  const device = given ?? createFakeDevice({ config: { backendUrl: backend.url } });
  let core;
  let stop;
  const session = () => core.session.getState();

  const controls = {
    device,
    stop: () => stop(),

    /** Ends the app and starts it again. Resolves when the stored records have been read. */
    async restart({ unlock = true } = {}) {
      stop?.();
      core = createCore(device, mapParts);
      stop = core.start();
      await when(core.session, ({ status }) => status !== 'starting');
      const { account } = session();
      if (unlock && session().status === 'locked') await core.session.actions.unlock();
      if (account)
        await when(account.records, ({ loaded }) => Object.values(loaded).every(Boolean));
    },

    async signIn({ login, password }) {
      await core.session.actions.signIn({ login, password });
      await controls.syncNow();
    },

    /** Pushes and pulls to the end, and throws if that fails. */
    async syncNow() {
      const { sync } = session().account;
      if (!(await sync.actions.syncNow()))
        throw new Error(`${sync.getState().problem}; last logged: ${core.log.lines()[0]?.message}`);
    },
  };

  t.after(controls.stop);
  await controls.restart();
  if (as) await controls.signIn(as);
  return new Proxy(controls, {
    get: (own, name) => own[name] ?? session().account?.[name] ?? core[name],
  });
}
