import { createNetwork } from '../../src/device/network.js';
import { createBackendClient } from '../../src/services/backendClient.js';
import { createConnection } from '../../src/stores/connection.js';

jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));

function connect(answer) {
  globalThis.fetch = jest.fn(answer);
  const connection = createConnection({ log: { info() {} } });
  const device = { network: createNetwork(), config: { backendUrl: 'https://cordon.test' } };
  return { connection, api: createBackendClient({ device, onReach: connection.actions.report }) };
}

/** As on Android, where a body that broke off before its first read seems complete. */
function reply(text, length = text.length) {
  const reads = [{ value: new TextEncoder().encode(text) }, { done: true }];
  return {
    ok: true,
    status: 200,
    headers: new Headers({ 'Content-Length': String(length) }),
    body: { getReader: () => ({ read: async () => reads.shift() }) },
  };
}

test.each([
  [true, 'javax.net.ssl.SSLHandshakeException: Trust anchor for certification path not found.'],
  [true, 'javax.net.ssl.SSLHandshakeException: Chain validation failed'],
  [true, 'javax.net.ssl.SSLPeerUnverifiedException: Hostname cordon.test not verified'],
  [true, 'The certificate for this server is invalid.'],
  [true, 'Das Zertifikat für diesen Server ist ungültig.'],
  [false, 'javax.net.ssl.SSLHandshakeException: Connection reset by peer'],
  [false, 'The Internet connection appears to be offline.'],
])('the certificate is blamed (%s) for "%s"', async (untrusted, message) => {
  const { api, connection } = connect(() => Promise.reject(new Error(`fetch failed: ${message}`)));
  await expect(api.get('/health')).rejects.toMatchObject({ code: 'offline' });
  expect(connection.getState()).toEqual({ online: false, untrusted });

  fetch.mockImplementation(async () => reply('{}'));
  await api.get('/health');
  expect(connection.getState()).toEqual({ online: true, untrusted: false });
});

test('a body that is shorter than announced is no answer', async () => {
  const { api } = connect(async () => reply('%PDF-1.7', 5000));
  await expect(api.bytes('/report')).rejects.toMatchObject({ code: 'offline' });
});

test("the system's cache never answers in the place of a server", async () => {
  const { api } = connect(async () => reply('{}'));
  await api.get('/health', { headers: { Range: 'bytes=0-1' } });
  expect(fetch.mock.lastCall[1].headers).toEqual({
    'Cache-Control': 'no-cache',
    Range: 'bytes=0-1',
  });
});
