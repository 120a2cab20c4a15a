import { test } from 'node:test';
import { addAccount, has, ID, NUMBER, TEXT, TIME } from './client.js';

export function conventions({ nobody, admin, member, stranger, origin }) {
  test('a browser may call from the origin that the settings name', async () => {
    const { headers } = await nobody('GET /health', undefined, { Origin: origin });
    has(headers.get('Access-Control-Allow-Origin'), origin);
  });

  test('bodies and queries are read leniently', async () => {
    const form = { 'Content-Type': 'application/x-www-form-urlencoded' };
    const typed = { login: 'engine1', password: member.password, unknown: 1 };
    await nobody('POST /auth/login', typed, form).gives(200, { token: TEXT });
    await member('GET /sync?since=').gives(200, { cursor: TEXT });
  });

  test('errors have their status and code', async () => {
    const user = { username: 'x', displayName: 'X', role: 'chief', password: '12345678' };
    const error = { code: 'invalid', message: /^role: /, details: { field: 'role' } };
    await admin('POST /admin/users', user).gives(400, { error });
    await admin('POST /admin/keys', Buffer.from('{')).fails(400, 'invalid');
    const deep = JSON.parse('['.repeat(17) + ']'.repeat(17));
    await admin('POST /admin/keys', { name: 'X', kind: 'alarm', deep }).fails(400, 'invalid');
    await nobody('GET /sync').fails(401, 'unauthorized');
    await member('GET /admin/users').fails(403, 'forbidden');
    await member('GET /nothing').fails(404, 'not_found');
    await stranger(`PATCH /admin/users/${member.user.id}`, {}).fails(404, 'not_found');
    const tooLarge = { code: 'too_large', details: { limitMb: NUMBER } };
    await admin('POST /admin/keys', { name: 'x'.repeat(66_000) }).gives(413, { error: tooLarge });
    const form = new FormData();
    form.set('file', new Blob(['%PDF-']));
    await admin('POST /admin/documents?filename=a.pdf', form).fails(415, 'unsupported_form');
  });
}

export function accounts({ nobody, admin, stranger }) {
  const { orgId } = admin.user;
  const logIn = (login, password) => nobody('POST /auth/login', { login, password });

  test('a session is opened, renewed and given a new password', async () => {
    await nobody('GET /health').gives(200, { status: 'ok' });
    const profile = { username: 'ada', email: 'ada@example.org', displayName: 'A', role: 'member' };
    const user = { ...profile, id: ID, orgId, active: true, lastSyncAt: null };
    await admin('POST /admin/users', { ...profile, password: '12345678' }).gives(201, user);

    const organization = { id: orgId, name: 'Brigade', defaultRegionIds: [ID] };
    const session = { token: TEXT, user, organization };
    const first = nobody.as((await logIn('ADA@example.org', '12345678').gives(200, session)).token);
    const renewed = nobody.as((await first('GET /auth/check').gives(200, session)).token);
    const change = (currentPassword) =>
      renewed('POST /auth/password', { currentPassword, newPassword: 'abcdefgh' });
    await change('a guess').fails(400, 'wrong_password');
    const { token } = await change('12345678').gives(200, session);
    await first('GET /sync').fails(401, 'unauthorized');
    await nobody.as(token)('GET /sync').gives(200);
    await logIn('ada', '12345678').fails(401, 'sign_in_failed');
    await logIn('Ada', 'abcdefgh').gives(200, { user: { lastSyncAt: TIME } });
  });

  test('ten wrong passwords block a login, until it gets a new one', async () => {
    const crew = await addAccount(admin, 'forgetful', 'member');
    for (let tries = 0; tries < 10; tries++) await logIn('forgetful', 'x').gives(401);
    const blocked = logIn('forgetful', crew.password);
    await blocked.fails(429, 'too_many_attempts');
    has((await blocked).headers.get('Retry-After'), /^\d+$/);
    await crew('GET /auth/check').gives(200);
    await admin(`PATCH /admin/users/${crew.user.id}`, { password: 'abcdefgh' }).gives(200);
    await logIn('forgetful', 'abcdefgh').gives(200);
  });

  test('users are changed and disabled', async () => {
    const crew = await addAccount(admin, 'leaver', 'member');
    const patch = (fields) => admin(`PATCH /admin/users/${crew.user.id}`, fields);
    const profile = { username: 'left', email: null, displayName: 'Left', role: 'commander' };
    await patch(profile).gives(200, profile);
    await crew('GET /auth/check').gives(200, { user: profile });
    for (const wrong of [{ username: 'a b' }, { displayName: '' }, { password: '1234567' }])
      await patch(wrong).fails(400, 'invalid');
    await patch({ username: stranger.user.username }).fails(409, 'login_taken');
    await admin(`PATCH /admin/users/${admin.user.id}`, { active: false }).fails(409, 'last_admin');

    await patch({ active: false }).gives(200, { active: false });
    await crew('GET /sync').fails(403, 'account_inactive');
    await logIn('left', crew.password).fails(403, 'account_inactive');
    await logIn('left', 'a guess').fails(401, 'sign_in_failed');
    const { users } = await admin('GET /admin/users').gives(200);
    has(
      users.filter(({ active }) => !active),
      [profile],
    );
  });

  test('a key opens its routes until it is revoked', async () => {
    const key = { id: ID, name: 'Pier', kind: 'readings', ending: TEXT, createdAt: TIME };
    const { id, secret } = await admin('POST /admin/keys', {
      name: 'Pier',
      kind: 'readings',
    }).gives(201, { ...key, lastUsedAt: null });
    const pier = nobody.as(secret);
    await pier('POST /readings/gauges', {}).fails(400, 'invalid');
    await pier('POST /alarms', { keyword: 'F1' }).fails(401, 'unauthorized');
    const listed = { ...key, lastUsedAt: TIME, secret: undefined };
    has((await admin('GET /admin/keys').gives(200)).keys.at(-1), listed);
    await admin(`DELETE /admin/keys/${id}`).gives(200, listed);
    await pier('POST /readings/gauges', {}).fails(401, 'unauthorized');
  });

  test('the admin record is read page by page', async () => {
    const { entries } = await admin('GET /admin/record').gives(200, { more: false });
    const mine = { id: NUMBER, at: TIME, actorId: admin.user.id, actorName: 'Administrator' };
    has(entries.slice(0, 5), [
      { ...mine, action: 'keys.revoked', details: { name: 'Pier' } },
      { action: 'keys.issued' },
      { action: 'users.disabled', details: { name: 'Left' } },
      { action: 'users.roleChanged', details: { role: 'commander' } },
      { action: 'users.changed' },
    ]);
    await admin(`GET /admin/record?before=${entries.at(-2).id}`).gives(200, {
      entries: [{ action: 'users.added', actorId: null, actorName: null }],
    });
  });
}
