import { createHash, randomUUID } from 'node:crypto';
import NetInfo from '@react-native-community/netinfo';
import mapValues from 'lodash/mapValues.js';
import { COLLECTIONS } from '../../../domain/collections.js';
import { bboxOf, growBbox } from '../../../domain/geo.js';
import { buildAddressIndex } from '../../../domain/search/buildAddressIndex.js';
import { createMemoryBackend } from '../../backend/index.js';
import { drawRoads, graphFileOf } from '../../support/roads.mjs';

const town = drawRoads(
  `
  A-----B--C
        |
        |
        D`,
  { ABC: { name: 'High Street' }, BD: { name: 'Mill Lane' } },
  { cellM: 100 },
);
export const { at } = town;
export const ADMIN = { username: 'admin', password: 'halligan-bar' };

const ADDRESS = { street: 'High Street', number: '7', postcode: '', town: '', ...at.C };
const MAP_FILES = {
  roads: graphFileOf(town),
  addresses: Buffer.from(JSON.stringify(buildAddressIndex([ADDRESS]))),
};
const MAP_ROUTES = { '/route': MAP_FILES.roads, '/addresses': MAP_FILES.addresses };

function blobOf(bytes) {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { key: randomUUID(), sizeBytes: bytes.length, sha256, chunks: [sha256] };
}

/** An organization with a small town, behind the global `fetch` and `WebSocket`. */
export async function openStation() {
  const backend = createMemoryBackend();
  const { organization } = backend.addOrganization({ name: 'Fire department', admin: ADMIN });
  function save(collection, fields) {
    const whole = COLLECTIONS[collection].schema?.parse(fields) ?? fields;
    return backend.save(organization.id, collection, [whole])[0];
  }
  const call = async (path, init) => (await backend.fetch(backend.url + path, init)).json();
  const { token } = await call('/auth/login', {
    method: 'POST',
    body: JSON.stringify({ login: ADMIN.username, password: ADMIN.password }),
  });
  const headers = { Authorization: `Bearer ${token}` };

  const plan = await call('/admin/documents?filename=Fire plan.pdf', {
    method: 'POST',
    headers,
    body: Buffer.from('%PDF-1.7\n'),
  });
  const bbox = growBbox(bboxOf(Object.values(at)), 500);
  const { id } = save('regions', { name: 'Town', bbox, minZoom: 0, maxZoom: 16, required: true });
  save('mapData', { id, bbox, ...mapValues(MAP_FILES, blobOf), sketch: { main: [[0, 0, 9, 9]] } });
  save('objects', { name: 'Grain mill', type: 'industry', documentIds: [plan.id], ...at.D });
  save('hydrants', { kind: 'pillar', ...at.B });

  let connected = true;
  globalThis.WebSocket = function WebSocket() {
    return backend.openSocket();
  };
  globalThis.fetch = async (url, init) => {
    if (!connected) throw new TypeError('Network request failed');
    if (new URL(url).hostname === 'api.mapbox.com') return new Response('');
    const file = MAP_ROUTES[new URL(url).pathname];
    return file ? new Response(file) : backend.fetch(url, init);
  };

  return {
    save,
    pull: () => call('/sync', { headers }),
    setConnected(isConnected) {
      connected = isConnected;
      for (const [listener] of NetInfo.addEventListener.mock.calls) listener({ isConnected });
    },
  };
}
