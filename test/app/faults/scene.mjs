import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { stopFeedRounds } from '../../../backend/test/hazards/support.js';
import {
  jobsDone,
  makeOrganization,
  startBackend,
  until,
} from '../../../backend/test/support/index.js';
import { startFeeds } from '../../../dev/feeds/index.mjs';
import { writePbf } from '../../../dev/town/writePbf.mjs';
import { bboxOf, growBbox } from '../../../domain/geo.js';
import { pdfOf, uploadPath } from '../../support/documents.mjs';
import { drawRoads } from '../../support/roads.mjs';
import { openApp, when } from '../support/index.mjs';

const town = drawRoads(
  `
  D-------E
  |       |
  A---B---C
  |       |
  F-------G`,
  { ABC: { name: 'High Street' }, ADEC: { name: 'North Road' }, AFGC: { name: 'South Road' } },
  { cellM: 100 },
);
const { lat, lon } = town.at.B;

const feeds = await startFeeds({ town: { center: { lat, lon } } });
const backend = await startBackend({ env: { ...feeds.env, GAUGES_TIDAL: '' } });
after(async () => {
  await backend.close();
  await feeds.close();
});
await stopFeedRounds(backend);

export const { admin } = await makeOrganization(backend);
const incidentId = randomUUID();
const bbox = growBbox(bboxOf([town.at.B]), 800);
await admin.push({
  regions: [{ id: randomUUID(), name: 'Town', bbox, minZoom: 0, maxZoom: 10, required: true }],
  hydrants: [{ id: randomUUID(), kind: 'pillar', lat, lon }],
  incidents: [{ id: incidentId, title: 'Barn fire', lat, lon }],
});
await admin.post('/admin/map-data', writePbf(town));
await admin.post(uploadPath({ filename: 'Barn.pdf' }), await pdfOf(['Solvent store']));
for (const layer of ['weather', 'radar', 'gauges'])
  await admin.get(`/${layer}?lat=${lat}&lon=${lon}&bbox=${[lon, lat, lon, lat]}`);
await jobsDone(backend);

/** Uses everything that a device keeps, as a crew would. */
async function whatWorks(app) {
  const [{ frames, legend, data }, records] = [app.radar.getState(), app.records.getState()];
  const copies = [...app.documentFiles.getState().copies.values()];
  const { downloads } = await when(app.regions, (regions) => regions.loaded && regions);
  return {
    records: records.complete && records.hydrants.length > 0,
    maps: Object.values(downloads)[0]?.status === 'ready',
    roads: (await app.mapData.actions.graphs()).length === 1,
    detail: (await app.mapData.actions.details()).length === 1,
    addresses: Boolean(
      await app.search.actions.nearestAddress(town.at.B).then(() => app.search.getState().books[0]),
    ),
    documents: copies.length > 0 && copies.every(({ missing }) => missing.length === 0),
    words: app.documentSearch.actions.searchOf().everywhere('solvent').results.length > 0,
    weather: Boolean(app.weather.getState().data),
    gauges: app.gauges.getState().data?.length > 0,
    radar: Boolean(legend) && frames.length === data.frames.length,
  };
}

export const whatFails = async (app) =>
  Object.entries(await whatWorks(app)).flatMap(([part, works]) => (works ? [] : part));

export async function untilOnlyFailing(app, parts, message) {
  await until(async () => isDeepStrictEqual(await whatFails(app), parts)).catch(() => {});
  assert.deepEqual(await whatFails(app), parts, message);
}

/** The whole app, on a device that holds something of everything. */
export async function openEquipped(t) {
  const app = await openApp(t, { backend, as: admin });
  app.incident.actions.activate(incidentId);
  await app.regions.actions.fetchMissing();
  await untilOnlyFailing(app, []);
  return app;
}
