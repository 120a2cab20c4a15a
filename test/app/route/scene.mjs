import { setImmediate as turn } from 'node:timers/promises';
import {
  jobsDone,
  makeOrganization,
  sharedBackend,
  until,
} from '../../../backend/test/support/index.js';
import { writePbf } from '../../../dev/town/writePbf.mjs';
import { bboxOf, bearingDeg, growBbox } from '../../../domain/geo.js';
import { plumeContours, releaseOf } from '../../../domain/plume.js';
import { lengthOf, pointAlong } from '../../../domain/routing/lines.js';
import { drawRoads } from '../../support/roads.mjs';
import { openApp, when } from '../support/index.mjs';

const HIGHWAY = '-'.repeat(25);

/** A town, a village 7.7 km east of it with a region of its own, and a farm beyond both. */
export const town = drawRoads(
  `
  A---B---C${HIGHWAY}p${HIGHWAY}q${HIGHWAY}V${HIGHWAY}r${HIGHWAY}s${HIGHWAY}Z
      |   |
      |   |
      |   |
      E---F---G`,
  {
    ABC: { name: 'High Street' },
    BE: { name: 'Mill Lane', maxheight: '3.5' },
    CF: { name: 'Church Way', highway: 'living_street' },
    EFG: { name: 'Quay' },
    ...Object.fromEntries(
      ['Cp', 'pq', 'qV', 'Vr', 'rs', 'sZ'].map((way) => [way, { name: 'Highway' }]),
    ),
  },
  { cellM: 100 },
);
export const { at } = town;

export const backend = await sharedBackend();

export async function loadTown(admin, osm = town) {
  await admin.post('/admin/map-data', writePbf(osm));
  await jobsDone(backend);
}

export async function equipOrganization() {
  const organization = await makeOrganization(backend);
  const regionIds = [];
  for (const corners of [[at.A, at.G], [at.V]]) {
    const region = {
      name: `Region ${regionIds.length + 1}`,
      bbox: growBbox(bboxOf(corners), 800),
      minZoom: 0,
      maxZoom: 10,
    };
    regionIds.push((await organization.admin.post('/admin/regions', region)).body.id);
  }
  await loadTown(organization.admin);
  return { ...organization, regionIds };
}

export const settled = (app, present) =>
  when(
    app.mapData,
    ({ readiness }) => !readiness.busy && readiness.present === present && readiness,
  );

/** A signed-in device that holds the regions `regionIds`. */
export async function openDevice(t, as, regionIds = []) {
  const app = await openApp(t, { backend, as });
  for (const id of regionIds) await app.regions.actions.download(id);
  if (regionIds.length > 0) await settled(app, regionIds.length);
  return app;
}

/** Drives past the letters at 10 m/s, with a position every second. */
export async function drive({ device }, letters) {
  const line = [...letters].map((letter) => at[letter]);
  for (let m = 10; m < lengthOf(line) + 5; m += 10) {
    const [behind, point] = [m - 2, m].map((along) => pointAlong(line, along));
    device.location.moveTo({ ...point, headingDeg: bearingDeg(behind, point), speedMs: 10 });
    await turn();
  }
}

export async function restart(app) {
  await turn();
  await app.restart();
  await until(app.device.location.watchers);
}

export const stateOf = (app) => app.guidance.getState();
export const heard = (app) => app.device.speech.spoken.splice(0).map(({ text }) => text);
export const reaches = (app, wanted) => when(app.guidance, ({ status }) => status === wanted);

export function plumeAt(source, fields) {
  const release = { rateGs: 20, windSpeedMs: 5, stability: 'D', thresholds: [10, 20, 50] };
  const run = { ...source, ...release, ...fields };
  return { ...run, contours: plumeContours(releaseOf(run)) };
}

export function setOut(app, to, status = 'guiding') {
  app.device.location.moveTo(at.A);
  app.guidance.actions.start({ kind: 'pin', title: 'Fire', ...to });
  return reaches(app, status);
}
