import { randomBytes } from 'node:crypto';
import { freePort, LOOPBACK } from './ports.mjs';
import { databaseUrl } from './postgres.mjs';
import { runNode, startNode } from './processes.mjs';

/** Starts the real server, as an operator would, on one of this machine's databases. */
export async function startBackend({ database, port, env }) {
  const PORT = port ?? (await freePort());
  const url = `http://${LOOPBACK}:${PORT}`;
  const server = startNode(['backend/server.js'], {
    env: {
      DATABASE_URL: databaseUrl(database),
      JWT_SECRET: randomBytes(32).toString('hex'),
      HOST: LOOPBACK,
      PORT,
      ...env,
    },
  });
  await server.answers(`${url}/health`);
  return { ...server, url };
}

/** Runs `work(url)` against a server on `database`, and leaves no connection to it open. */
export async function withBackend(database, work) {
  const backend = await startBackend({ database });
  try {
    await work(backend.url);
  } finally {
    await backend.stop();
  }
}

export const runOperatorScript = (database, script, args, input) =>
  runNode([`backend/scripts/${script}.js`, ...args], {
    env: { DATABASE_URL: databaseUrl(database) },
    input,
  });

/** `request(method, path, body)`, which sends a Buffer raw and anything else as JSON. */
export const requestsWith = (url, token) => async (method, path, body) => {
  const raw = body instanceof Uint8Array;
  const reply = await fetch(url + path, {
    method,
    headers: {
      'content-type': raw ? 'application/octet-stream' : 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: raw ? body : JSON.stringify(body),
  });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
  return text ? JSON.parse(text) : null;
};

export async function requestsAs(url, { login, password }) {
  const { token } = await requestsWith(url)('POST', '/auth/login', { login, password });
  return requestsWith(url, token);
}
