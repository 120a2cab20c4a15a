import { createHash, randomUUID } from 'node:crypto';
import range from 'lodash/range.js';
import { CHUNK_BYTES } from '../../domain/blobs.js';
import { judgeFile } from '../../domain/library/fileTypes.js';
import { Problem } from '../../domain/Problem.js';
import { documentUpload } from '../../domain/schemas/library.js';
import { mergeFile } from '../../domain/sync/mergeFile.js';
import { intakeRoutes } from './intakeRoutes.js';
import { uploadRoutes } from './uploadRoutes.js';

const MEASURED_AT = '2025-01-01T10:00:00Z';
const WEATHER = {
  fetchedAt: MEASURED_AT,
  tempC: 12,
  windSpeedMs: 5,
  windDirDeg: 270,
  precipMm: 0,
  precipPeriodS: 900,
  cloudPercent: 50,
  credit: null,
};
const GAUGE = {
  id: 'G1',
  name: 'Pier',
  levelCm: 412,
  trend: 'rising',
  measuredAt: MEASURED_AT,
  nextHigh: null,
  nextLow: null,
  tidal: false,
  tides: null,
  credit: null,
  levels: [[Date.parse(MEASURED_AT), 412]],
};

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const pointOf = (query) => ({ lat: Number(query.lat), lon: Number(query.lon) });

function upload({ organization, user, files, query, body: bytes }) {
  const key = randomUUID();
  const described = documentUpload.parse(query);
  const sizeBytes = bytes.length;
  const mime = judgeFile({ name: described.filename, sizeBytes, head: bytes });
  const chunkAt = (start) => sha256(bytes.subarray(start, start + CHUNK_BYTES));
  const chunks = range(0, sizeBytes, CHUNK_BYTES).map(chunkAt);
  const file = { key, sizeBytes, sha256: sha256(bytes), chunks };

  files.set(key, bytes);
  return organization.change(user, (commit) => mergeFile(commit, described, { mime, file }));
}

function download({ organization, files, param: key, headers }) {
  const document = organization.list('documents').find(({ remoteKey }) => remoteKey === key);
  if (!document) throw new Problem('not_found');
  const [asked, first = 0, last] = /^bytes=(\d+)-(\d+)?$/.exec(headers.get('Range')) ?? [];
  return new Response(files.get(key).subarray(Number(first), last && Number(last) + 1), {
    status: asked ? 206 : 200,
    headers: { 'Content-Type': document.mime },
  });
}

/** Documents are kept but never read, the feeds give fixed records, and no map data is loaded. */
export const dataRoutes = [
  ...intakeRoutes,
  ...uploadRoutes,
  ['POST /admin/documents', 'admin', upload, 201],
  ['GET /documents/:key', 'member', download],
  ['GET /geocode', 'member', () => ({ results: [] })],
  ['GET /weather', 'member', ({ query }) => ({ status: 'ok', ...pointOf(query), ...WEATHER })],
  ['GET /radar', 'member', () => ({ status: 'no_source', frames: [] })],
  [
    'GET /gauges',
    'member',
    ({ query }) => ({ status: 'ok', gauges: [{ ...GAUGE, ...pointOf(query) }] }),
  ],
];
