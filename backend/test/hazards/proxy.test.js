import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { test } from 'node:test';
import { promisify } from 'node:util';

const run = promisify(execFile);
const skip = Boolean(spawnSync('openssl', ['version']).error) && 'openssl is not on the path';
const CERTIFY =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=source -addext subjectAltName=IP:127.0.0.1 -keyout key -out cert';
// Node reads the certificates that it trusts only as it starts.
const ASK = `import { fetchText } from '${new URL('../../src/services/hazards/sources/request.js', import.meta.url)}';
  process.stdout.write(await fetchText(process.argv[1], { signal: new AbortController().signal }));`;

async function listen(t, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return server.address().port;
}

test('a source is asked through HTTPS_PROXY, unless NO_PROXY names it', { skip }, async (t) => {
  const cwd = await mkdtemp(join(tmpdir(), 'cordon-proxy-'));
  t.after(() => rm(cwd, { recursive: true }));
  await run('openssl', CERTIFY.split(' '), { cwd });
  const [key, cert] = await Promise.all(['key', 'cert'].map((name) => readFile(join(cwd, name))));
  const port = await listen(
    t,
    https.createServer({ key, cert }, (_, response) => response.end('412 cm')),
  );

  const tunnels = [];
  const proxy = http.createServer().on('connect', ({ url, headers }, socket) => {
    tunnels.push([url, headers['proxy-authorization']]);
    socket.write('HTTP/1.1 200 OK\r\n\r\n');
    pipeline(socket, connect(port, '127.0.0.1'), socket, () => {});
  });
  const HTTPS_PROXY = `http://fire:wall@127.0.0.1:${await listen(t, proxy)}`;

  for (const NO_PROXY of ['', '127.0.0.1']) {
    const { stdout } = await run(
      process.execPath,
      ['--input-type=module', '-e', ASK, `https://127.0.0.1:${port}/`],
      {
        env: { HTTPS_PROXY, NO_PROXY, NODE_EXTRA_CA_CERTS: join(cwd, 'cert') },
      },
    );
    assert.equal(stdout, '412 cm');
    assert.deepEqual(tunnels, [[`127.0.0.1:${port}`, `Basic ${btoa('fire:wall')}`]]);
  }
});
