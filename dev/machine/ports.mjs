import { once } from 'node:events';
import { createServer } from 'node:net';
import { Advice } from './advice.mjs';

export const LOOPBACK = '127.0.0.1';

/** Resolves to `wanted` if it is free, or to any free port when none is named. */
export async function freePort(wanted = 0) {
  const server = createServer().listen(wanted, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export function portFromSetting(name, usual) {
  const port = Number(process.env[name] ?? usual);
  return freePort(port).catch(() => {
    throw new Advice(
      `Port ${port} is busy; stop the program that uses it, or set ${name} to a free one.`,
    );
  });
}
