/** A client that knows only the manual of release 1.0. It shares no code with the server. */
import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { inspect } from 'node:util';
import { WebSocket } from 'ws';

export const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
export const TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;
export const TEXT = /./;
export const NUMBER = Number.isFinite;
export const BLOB = { key: TEXT, sizeBytes: NUMBER, sha256: /^[0-9a-f]{64}$/, chunks: [TEXT] };

export const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

/** Objects may have further fields. A pattern or a function stands for the values that it accepts. */
export function has(actual, expected, path = 'reply') {
  const fault = `${path} is ${inspect(actual, { depth: 1 })}, not ${inspect(expected)}`;
  if (expected instanceof RegExp) assert.match(actual, expected, fault);
  else if (typeof expected === 'function') assert.ok(expected(actual), fault);
  else if (typeof expected !== 'object' || expected === null) assert.equal(actual, expected, fault);
  else {
    assert.ok(actual, fault);
    if (Array.isArray(expected)) assert.equal(actual.length, expected.length, fault);
    for (const [key, value] of Object.entries(expected)) has(actual[key], value, `${path}.${key}`);
  }
  return actual;
}

export async function poll(check) {
  for (const end = Date.now() + 300_000; Date.now() < end; await sleep(100)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Never came true: ${check}`);
}

/**
 * `api('GET /health', body, headers)` is a reply to come. Its `gives(status, fields)` and
 * `fails(status, code)` check it, and resolve to its body.
 */
export function connect(url, token) {
  async function send(line, content, headers) {
    const [, method, path] = /^(\w+) (.*)$/.exec(line);
    const raw = content instanceof Uint8Array || content instanceof FormData;
    const reply = await fetch(url + path, {
      method,
      body: raw ? content : JSON.stringify(content),
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = reply.status !== 206 && /json/.test(reply.headers.get('Content-Type'));
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
  }

  function api(line, ...rest) {
    const reply = send(line, ...rest);
    async function gives(status, fields = {}) {
      const { status: given, body } = await reply;
      assert.equal(given, status, `${line} answered ${given}: ${inspect(body)}`);
      return has(body, fields, line);
    }
    const fails = (status, code) => gives(status, { error: { code, message: TEXT } });
    return Object.assign(reply, { gives, fails });
  }

  return Object.assign(api, {
    token,
    as: (secret) => connect(url, secret),

    async signIn(login, password) {
      const session = await api('POST /auth/login', { login, password }).gives(200);
      return Object.assign(connect(url, session.token), { user: session.user, password });
    },

    /** Pushes one edit, by default as new and made now, and resolves to its result. */
    async push(collection, edit, envelope) {
      const edits = [{ baseVersion: 0, updatedAt: minutesAgo(0), ...edit }];
      const results = [{ collection, id: edit.id }];
      const body = { [collection]: edits, ...envelope };
      return (await api('POST /sync', body).gives(200, { results })).results[0];
    },

    /** The record with that id, and then its conflict copies. */
    async pull(collection, id) {
      const records = (await api('GET /sync').gives(200, { more: false }))[collection];
      return ['id', 'conflictOf'].flatMap((field) => records.filter((one) => one[field] === id));
    },

    async listen(t) {
      const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
      t.after(() => socket.close());
      const messages = on(socket, 'message');
      const closed = once(socket, 'close').then(([code]) => code);
      await once(socket, 'open');
      socket.send(JSON.stringify({ token }));
      async function next() {
        const message = JSON.parse((await messages.next()).value[0]);
        return message.type === 'beat' ? next() : message;
      }
      return { next, closed };
    },
  });
}

export async function addAccount(admin, username, role) {
  const account = { username, displayName: username, role, password: 'hose and ladder' };
  await admin('POST /admin/users', account).gives(201);
  return admin.signIn(username, account.password);
}
