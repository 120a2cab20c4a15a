import { randomText } from '../support/index.js';
import { aLayerFile, REGION } from '../support/samples.js';
import { MARK } from './furnish.js';

/**
 * Every route, with who may call it and a good request. `owned` says that the request names
 * something of the furnished organization, and `status` is the answer where it is no success.
 */
export function knownRoutes({ ends, extract, region, incident, document, spare }) {
  const [{ lat, lon }, end] = ends;
  const here = `lat=${lat}&lon=${lon}`;
  const file = { owned: true, key: document.remoteKey, id: document.preview.key };
  const owned = ({ id }) => ({ owned: true, id });
  const ofRegion = { owned: true, query: `region=${region.id}` };
  const csv = (column, value) => ({
    body: Buffer.from(`lat,lon,${column}\n${lat},${lon},${value}`),
  });
  const newUser = () => ({
    username: randomText(),
    password: randomText(),
    displayName: 'Crew',
    role: 'member',
  });
  const station = { id: 'S1', name: MARK, lat, lon, measuredAt: new Date().toISOString() };
  const weather = { tempC: 9, windSpeedMs: 3, windDirDeg: 90, precipMm: 0 };

  return {
    anyone: {
      'GET /health': {},
      'OPTIONS /admin/uploads': {},
      'POST /auth/backup': { body: { pages: ['nonsense'] } },
      'POST /auth/disabled': { body: { userIds: [spare.user.id] } },
      'POST /auth/login': { body: {}, status: 400 },
    },
    'alarm key': {
      'POST /alarms': { body: { keyword: MARK, lat, lon } },
    },
    'readings key': {
      'POST /readings/weather': { body: { ...station, ...weather } },
      'POST /readings/gauges': { body: { ...station, levelCm: 412 } },
    },
    member: {
      'GET /auth/check': {},
      'GET /auth/backup': {},
      'POST /auth/password': { body: {}, status: 400 },
      'POST /auth/device': { body: { appVersion: '1.1.0', ready: true, unsent: 0 } },
      'GET /sync': {},
      'GET /incidents/closed': {},
      'POST /sync': { body: { incidents: [{ id: incident.id, keyword: 'F1' }] } },
      'GET /documents/:key': file,
      'GET /documents/:key/text': file,
      'GET /documents/:key/hits': { ...file, query: `q=${MARK}` },
      'GET /documents/:key/parts/:id': file,
      'GET /geocode': { query: `q=${MARK}+Street` },
      'GET /route': [
        ofRegion,
        { owned: true, query: `from=${lat},${lon}&to=${end.lat},${end.lon}` },
      ],
      'GET /addresses': ofRegion,
      'GET /map-detail': ofRegion,
      'GET /incidents/:id/report': owned(incident),
      'GET /incidents/:id/situation': owned(incident),
      'GET /weather': { query: here },
      'GET /gauges': { query: here },
      'GET /radar': { query: `bbox=${region.bbox}` },
      'GET /radar/:key': { key: 'abc', status: 404 },
    },
    admin: {
      'GET /admin/users': {},
      'POST /admin/users': { body: newUser },
      'PATCH /admin/users/:id': { ...owned(spare.user), body: { active: false } },
      'GET /admin/boundaries': {},
      'POST /admin/import/users': { body: Buffer.from('Name\nAda Stone') },
      'GET /admin/devices': {},
      'GET /admin/regions': {},
      'POST /admin/regions': { body: REGION },
      'PATCH /admin/regions/:id': { ...owned(spare.region), body: { required: true } },
      'DELETE /admin/regions/:id': owned(spare.region),
      'GET /admin/keys': {},
      'POST /admin/keys': { body: { name: 'Pier', kind: 'readings' } },
      'DELETE /admin/keys/:id': owned(spare.key),
      'GET /admin/record': {},
      'POST /admin/documents': { query: 'filename=a.geojson', body: aLayerFile() },
      'DELETE /admin/documents/:id': { ...owned(document), status: 409 },
      'GET /admin/documents/:id/versions/:fileId': { ...owned(document), fileId: document.fileId },
      'POST /admin/uploads': { status: 400 },
      'GET /admin/uploads/:id': owned(spare.upload),
      'PATCH /admin/uploads/:id': { ...owned(spare.upload), status: 415 },
      'DELETE /admin/uploads/:id': owned(spare.upload),
      'POST /admin/import/hydrants': csv('kind', 'pillar'),
      'POST /admin/import/objects': csv('name', 'Depot'),
      'POST /admin/import/hydrants/rows': { body: {}, status: 400 },
      'POST /admin/import/objects/rows': { body: {}, status: 400 },
      'GET /admin/feeds': { query: here },
      'POST /admin/feeds/check': { query: here },
      'GET /admin/map-data': {},
      'POST /admin/map-data': { body: extract },
    },
    // Last, because it ends the callers' tokens.
    'every account': { 'POST /auth/logout': {} },
  };
}
