import { Problem } from '../../domain/Problem.js';
import * as schemas from '../../domain/schemas/accounts.js';
import { region } from '../../domain/schemas/regions.js';
import { pullQuery } from '../../domain/sync/streams.js';
import { pushBody } from '../../domain/sync/wire.js';

const RIVAL = { displayName: 'Another commander' };
const RIVAL_LEAD_MS = 60_000;

function sessionOf({ accounts, organizations, token: renews }, account) {
  const { id, name, list } = organizations.get(account.user.orgId);
  const defaultRegionIds = list('regions').flatMap((one) => (one.required ? one.id : []));
  const token = accounts.issueToken(account, renews);
  return { token, user: account.user, organization: { id, name, defaultRegionIds } };
}

/** Gives each record that the push changes a newer edit first, so that the pushed one loses. */
function forestall(organization, { edits }) {
  for (const { collection, sent } of edits) {
    const current = organization.find(collection, sent?.id);
    const field = ['title', 'name', 'label', 'text', 'ref', 'color'].find(
      (name) => typeof current?.[name] === 'string',
    );
    if (!field) continue;
    const updatedAt = new Date(Date.now() + RIVAL_LEAD_MS).toISOString();
    const value = field === 'color' ? '#808080' : `${current[field]} (changed elsewhere)`;
    organization.save(RIVAL, collection, [{ id: current.id, [field]: value, updatedAt }]);
  }
}

/** Each route is `[method and path, least role or null, handler, status]`. */
export const coreRoutes = [
  ['GET /health', null, () => ({ status: 'ok' })],
  [
    'POST /auth/login',
    null,
    (call) => {
      const { formerUserId, ...typed } = schemas.signInRequest.parse(call.json());
      const formerUserLost = formerUserId && !call.accounts.exists(formerUserId);
      return { ...sessionOf(call, call.accounts.signIn(typed)), formerUserLost };
    },
  ],
  [
    'POST /auth/logout',
    null,
    ({ accounts, token }) => {
      accounts.signOut(token);
      return { ended: true };
    },
  ],
  [
    'GET /auth/check',
    'member',
    (call) => {
      const { changeId } = call.query;
      const passwordChanged = changeId && changeId === call.account.changeId;
      return { ...sessionOf(call, call.account), passwordChanged };
    },
  ],
  [
    'POST /auth/password',
    'member',
    (call) => {
      const {
        account,
        accounts,
        user,
        query: { changeId },
      } = call;
      const { currentPassword, newPassword: password } = schemas.passwordChange.parse(call.json());
      const isRepeat = changeId && changeId === account.changeId && password === account.password;
      if (isRepeat) return sessionOf(call, account);
      if (currentPassword !== account.password) throw new Problem('wrong_password');
      accounts.change(user.orgId, user.id, { password, changeId });
      return sessionOf(call, account);
    },
  ],
  ['POST /auth/device', 'member', ({ json }) => schemas.deviceReport.parse(json())],
  [
    'POST /auth/disabled',
    null,
    ({ accounts, json }) => ({
      disabled: schemas.someUsers.parse(json()).userIds.filter(accounts.isDisabled),
    }),
  ],
  [
    'GET /sync',
    'member',
    ({ organization, user, query }) => {
      user.lastSyncAt = new Date().toISOString();
      return organization.pull(pullQuery.parse(query));
    },
  ],
  [
    'POST /sync',
    'member',
    ({ organization, user, json, switches }) => {
      const push = pushBody.parse(json());
      if (switches.conflict) forestall(organization, push);
      return { results: organization.push(user, push) };
    },
  ],
  ['GET /incidents/closed', 'member', ({ organization, query }) => organization.listClosed(query)],
  ['GET /admin/users', 'admin', ({ accounts, user }) => ({ users: accounts.usersOf(user.orgId) })],
  [
    'POST /admin/users',
    'admin',
    ({ accounts, user, json }) => accounts.add(user.orgId, schemas.newUser.parse(json())),
    201,
  ],
  [
    'PATCH /admin/users/:id',
    'admin',
    ({ accounts, user, param, json }) =>
      accounts.change(user.orgId, param, schemas.userChange.parse(json())),
  ],
  [
    'POST /admin/regions',
    'admin',
    ({ organization, user, json }) => organization.save(user, 'regions', [region.parse(json())])[0],
    201,
  ],
];
