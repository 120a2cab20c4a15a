import { COLLECTION_NAMES } from '../../../domain/collections.js';

function bodyOf({ status, body }) {
  if (status >= 300) throw new Error(`The backend answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A small HTTP client. Each call resolves to `{ status, headers, body }`, whatever the status. */
export function clientOf(url, token, send = fetch) {
  async function request(method, path, body, { headers, signal } = {}) {
    const raw = body === undefined || body instanceof Uint8Array;
    const reply = await send(url + path, {
      method,
      signal,
      body: raw ? body : JSON.stringify(body),
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': raw ? 'application/octet-stream' : 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const whole = bytes.length > 0 && reply.status !== 206;
    const isJson = whole && /json/.test(reply.headers.get('Content-Type'));
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
  }

  return {
    token,
    request,
    get: (path, options) => request('GET', path, undefined, options),
    delete: (path, options) => request('DELETE', path, undefined, options),
    post: (...args) => request('POST', ...args),
    patch: (...args) => request('PATCH', ...args),
    put: (...args) => request('PUT', ...args),

    /** Pushes edits, by default as new and made now, and resolves to their results. */
    async push(body) {
      const filled = { ...body };
      const defaults = { baseVersion: 0, updatedAt: new Date().toISOString() };
      for (const name of COLLECTION_NAMES) {
        filled[name] = body[name]?.map((edit) => ({ ...defaults, ...edit }));
      }
      return bodyOf(await request('POST', '/sync', filled)).results;
    },

    /** Pulls every page after `since`, and resolves to them as one. */
    async pull(since = '') {
      const all = bodyOf(await request('GET', `/sync?since=${since}`));
      while (all.more) {
        const page = bodyOf(await request('GET', `/sync?since=${all.cursor}`));
        for (const name of COLLECTION_NAMES) all[name].push(...page[name]);
        Object.assign(all, { cursor: page.cursor, more: page.more });
      }
      return all;
    },
  };
}

/** A client for the account, which also has its `user`, `login` and `password`. */
export async function signIn({ url, fetch: send }, login, password) {
  const reply = await clientOf(url, null, send).post('/auth/login', { login, password });
  const { token, user } = bodyOf(reply);
  return { ...clientOf(url, token, send), user, login, password };
}

export const issueKey = async (admin, kind) =>
  bodyOf(await admin.post('/admin/keys', { name: 'Dispatch centre', kind })).secret;
