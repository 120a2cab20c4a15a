import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROUTES } from '../../src/routes/index.js';
import { clientOf, makeAccount, makeOrganization, sharedBackend } from '../support/index.js';
import { furnish, MARK } from './furnish.js';
import { knownRoutes } from './knownRoutes.js';

const backend = await sharedBackend();

const ours = await furnish(backend);
const disabled = await makeAccount(backend, ours.admin, 'admin');
await ours.admin.patch(`/admin/users/${disabled.user.id}`, { active: false });

// Those who are refused come first, so that whatever a request removes is still there for them.
const CALLERS = {
  nobody: clientOf(backend.url),
  ...ours.keyHolders,
  disabled,
  stranger: (await makeOrganization(backend)).admin,
  member: ours.member,
  commander: ours.commander,
  admin: ours.admin,
};
const KNOWN = knownRoutes(ours);

function refusalFor(caller, access, { owned }) {
  if (access === 'anyone' || access === caller) return undefined;
  const { user } = CALLERS[caller];
  if (!user || access.endsWith('key')) return 401;
  if (caller === 'disabled' || (access === 'admin' && user.role !== 'admin')) return 403;
  return caller === 'stranger' && owned ? 404 : undefined;
}

test('the walk knows every route', () => {
  const served = ROUTES.flatMap((routes) => routes(backend.context).stack).flatMap(({ route }) =>
    Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
  );
  assert.deepEqual(served.sort(), Object.values(KNOWN).flatMap(Object.keys).sort());
});

async function walk(route, access, request) {
  const [method, pattern] = route.split(' ');
  const { query = '', body, status: usual } = request;
  const path = `${pattern.replace(/:(\w+)/g, (_, name) => request[name])}?${query}`;

  for (const [caller, client] of Object.entries(CALLERS)) {
    const reply = await client.request(method, path, typeof body === 'function' ? body() : body);
    const text = Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body);
    const refusal = refusalFor(caller, access, request);
    const outcome = reply.status < 300 ? 'success' : reply.status;
    assert.equal(outcome, refusal ?? usual ?? 'success', `${caller} got ${outcome}: ${text}`);
    if (refusal || caller === 'stranger')
      assert.doesNotMatch(text, RegExp(`${MARK}|${ours.orgId}`));
  }
}

for (const [access, routes] of Object.entries(KNOWN)) {
  for (const [route, requests] of Object.entries(routes)) {
    test(`${route} is for: ${access}`, async () => {
      for (const request of [requests].flat()) await walk(route, access, request);
    });
  }
}
