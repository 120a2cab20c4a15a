import { problemOf } from '../../backend/src/services/problems.js';
import { statusOf } from '../../domain/httpStatus.js';
import { Problem } from '../../domain/Problem.js';
import { hasRole } from '../../domain/roles.js';
import { createAccounts } from './accounts.js';
import { coreRoutes } from './coreRoutes.js';
import { dataRoutes } from './dataRoutes.js';
import { createLive } from './live.js';
import { createOrganization } from './organization.js';
import { uploadedIn } from './uploadRoutes.js';

const ROUTES = [...coreRoutes, ...dataRoutes].map(([line, role, handle, status = 200]) => ({
  pattern: new RegExp(`^${line.replace(/:\w+/g, '([^/]+)')}$`),
  role,
  handle,
  status,
}));

const jsonReply = (status, body) =>
  new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });

const silence = (signal) =>
  new Promise((_resolve, reject) => {
    const giveUp = () => reject(signal.reason ?? new Error('Aborted'));
    if (signal?.aborted) giveUp();
    signal?.addEventListener('abort', giveUp);
  });

/**
 * The backend's routes in memory, as a `fetch` and an `openSocket` function. While a switch is on,
 * `unauthorized` answers 401, `inactive` answers 403, `timeout` never answers, and `conflict` makes
 * each pushed change of an existing record lose to a newer one.
 */
export function createMemoryBackend() {
  const switches = { unauthorized: false, inactive: false, timeout: false, conflict: false };
  const organizations = new Map();
  const accounts = createAccounts(switches, () => live.recheck());
  const cursorOf = (orgId) => organizations.get(orgId).cursor();
  const live = createLive({ switches, authenticate: accounts.authenticate, cursorOf });
  const state = { switches, organizations, accounts, files: new Map() };

  async function answer(url, { method = 'GET', headers: given, body }) {
    const line = `${method} ${url.pathname}`;
    const route = ROUTES.find(({ pattern }) => pattern.test(line));
    if (!route) throw new Problem('not_found', 'No such route');

    const headers = new Headers(given);
    const token = headers.get('Authorization')?.replace('Bearer ', '');
    const changeId = url.pathname.startsWith('/auth/') && url.searchParams.get('changeId');
    const account = route.role && accounts.authenticate(token, changeId);
    if (account && !hasRole(account.user, route.role)) throw new Problem('forbidden');

    const upload = url.searchParams.get('upload');
    const result = await route.handle({
      ...state,
      account,
      token,
      user: account?.user,
      organization: organizations.get(account?.user.orgId),
      param: route.pattern.exec(line)[1],
      query: Object.fromEntries(url.searchParams),
      headers,
      body: upload ? uploadedIn(state.files, upload) : body,
      json: () => JSON.parse(body ?? '{}'),
    });
    return result instanceof Response ? result : jsonReply(route.status, result);
  }

  return {
    url: 'https://cordon.test',
    switches,
    openSocket: live.openSocket,

    async fetch(url, init = {}) {
      if (switches.timeout || init.signal?.aborted) return silence(init.signal);
      try {
        return await answer(new URL(url), init);
      } catch (error) {
        const problem = problemOf(error);
        if (!problem) throw error;
        const { code, message, details } = problem;
        return jsonReply(statusOf(problem), { error: { code, message, details } });
      }
    },

    addOrganization({ name, admin }) {
      const organization = createOrganization(name, live.tell);
      const { id } = organization;
      organizations.set(id, organization);
      const first = accounts.add(id, { displayName: admin.username, ...admin, role: 'admin' });
      return { organization: { id, name }, admin: first };
    },
    addUser: accounts.add,
    save: (orgId, collection, list) => organizations.get(orgId).save({}, collection, list),
    /** Returns the function that restores the organization's records to what they are now. */
    dump: (orgId) => organizations.get(orgId).dump(),
  };
}
