import { writePbf } from '../../dev/town/writePbf.mjs';
import { bearingDeg, destination, distanceM } from '../../domain/geo.js';
import { fromPosition } from '../../domain/geojson.js';
import { approachTo, pointAlong } from '../../domain/routing/lines.js';
import { circleAround } from '../../domain/situation/shapes.js';
import { joinIncident, pushRecords } from './incidents/steps.mjs';
import {
  audit,
  control,
  expect,
  field,
  setAirplane,
  setSwitches,
  shown,
  tap,
  test,
} from './support/index.mjs';
import {
  cameraOf,
  jumpTo,
  mapIdle,
  renderedFeatures,
  sourceFeatures,
  tapMap,
} from './support/map.mjs';
import { getReady } from './support/regions.mjs';

const objectNamed = ({ town }, name) => town.objects.find((object) => object.name === name);
const moveTo = (page, { lat, lon }, headingDeg = null) =>
  setSwitches(page, { position: { lat, lon, headingDeg, speedMs: headingDeg === null ? 0 : 12 } });
const roadAhead = async (page) =>
  (await sourceFeatures(page, 'route'))[0]?.geometry.coordinates.map(fromPosition) ?? [];
const spoken = (page) => page.evaluate(() => window.cordonDev.spoken.map(({ text }) => text));
const metresFromCamera = async (page, point) => distanceM((await cameraOf(page)).center, point);

async function settle(page, name) {
  await mapIdle(page);
  await audit(page, name);
}

test('offline, one tap guides a crew to the incident, around a wrong turn, to its water', async ({
  open,
  station,
}) => {
  const commander = await station.as('commander');
  const { lat, lon } = objectNamed(station, 'General hospital');
  const page = await open('member');
  await getReady(page);
  const [incident] = await pushRecords(commander, 'incidents', [{ title: 'Ward fire', lat, lon }]);
  const circle = { kind: 'polygon', color: '#e53935', ...circleAround(incident, 100) };
  await pushRecords(commander, 'drawings', [{ incidentId: incident.id, ...circle }]);
  await joinIncident(page);
  await setAirplane(page, true);

  await moveTo(page, objectNamed(station, 'Fire station 1'));
  await tap(page, 'Navigate');
  await expect(shown(page, /^ETA \d\d:\d\d · Ward fire$/)).toBeVisible();
  await expect(shown(page, /^\d+ min · [\d.]+ k?m$/)).toBeVisible();
  await expect(shown(page, /^The route ends at the edge of the danger area/)).toBeVisible();
  await settle(page, 'route-to-the-edge');
  await tap(page, 'Go on anyway');
  await expect(shown(page, /^The route enters a danger area in/)).toBeVisible();
  expect((await spoken(page))[0]).toMatch(/left|right/);
  await settle(page, 'route-overview');

  const line = await roadAhead(page);
  const [behind, here] = [295, 300].map((metres) => pointAlong(line, metres));
  await moveTo(page, here, bearingDeg(behind, here));
  await expect.poll(async () => (await cameraOf(page)).zoom).toBeCloseTo(15.5);
  await jumpTo(page, incident);
  await tap(page, 'Recenter');
  await expect.poll(() => metresFromCamera(page, here)).toBeLessThan(200);
  await audit(page, 'route-driving');
  await tap(page, 'All turns');
  await expect(shown(page, 'Arrive at the destination')).toBeAttached();
  await audit(page, 'route-turns');

  await page.evaluate(() => window.cordonDev.pressBack());
  const astray = destination(here, 300, bearingDeg(incident, here) + 60);
  await moveTo(page, astray);
  await expect.poll(async () => distanceM((await roadAhead(page))[0], astray)).toBeLessThan(100);
  await audit(page, 'route-behind-the-map');
  await tap(page, 'Back to navigation');

  await moveTo(page, (await roadAhead(page)).at(-1));
  await moveTo(page, incident);
  await expect(control(page, 'You have arrived', 'heading')).toBeVisible();
  await expect(control(page, 'Nearest hydrants', 'group')).toBeVisible();
  await settle(page, 'route-arrived');
  await tap(page, 'Done');
  expect(await page.evaluate(() => window.cordonDev.awake)).toBe(0);

  const [, , east, north] = station.town.regions[0].bbox;
  await jumpTo(page, destination({ lat: north - 0.01, lon: east }, 900, 90), 15);
  await expect.poll(() => renderedFeatures(page, { source: 'roads' })).not.toEqual([]);
  await settle(page, 'route-roads-without-map');
});

test('a commander closes a road, and the route goes round it and stops at another incident’s area', async ({
  open,
  station,
}) => {
  const commander = await station.as('commander');
  const { lat, lon } = objectNamed(station, 'General hospital');
  const page = await open('commander', { size: 'small' });
  await getReady(page);
  const [leak] = await pushRecords(commander, 'incidents', [
    { title: 'Leak', ...destination({ lat, lon }, 60, 0) },
  ]);
  await joinIncident(page);
  await pushRecords(commander, 'drawings', [
    { incidentId: leak.id, kind: 'polygon', color: '#e53935', ...circleAround(leak, 200) },
  ]);
  await pushRecords(commander, 'incidents', [{ title: 'Ward fire', lat, lon }]);
  await joinIncident(page);
  await moveTo(page, objectNamed(station, 'Fire station 1'));
  await tap(page, 'Navigate');
  await expect(
    shown(page, /^The route ends at the edge of the danger area \(Leak\)/),
  ).toBeVisible();
  await settle(page, 'route-other-area');
  expect((await sourceFeatures(page, 'avoided-sources'))[0].properties.label).toBe(
    'Danger area (Leak)',
  );

  const spot = pointAlong(await roadAhead(page), 400);
  const passesSpot = async () => {
    const line = await roadAhead(page);
    return line.slice(1).some((point, i) => approachTo(spot)(line[i], point).offM < 1);
  };
  await page.evaluate(() => window.cordonDev.pressBack());
  for (const button of ['Layers', 'Open road closures', 'Close a road']) await tap(page, button);
  await jumpTo(page, spot, 16);
  await tapMap(page, spot);
  await control(page, 'Until a date', 'radio').click();
  await tap(page, 'A week later');
  await settle(page, 'closure-editor');
  await field(page, 'Reason (optional)').fill('Burst main');
  await tap(page, 'Save');
  await expect.poll(passesSpot).toBe(false);
  await tap(page, /Burst main/);
  await settle(page, 'closure');
  await tap(page, 'Open the road');
  await expect.poll(passesSpot).toBe(true);
  await settle(page, 'closures-none');

  await tap(page, 'Close');
  await tap(page, 'Back to navigation');
  await moveTo(page, (await roadAhead(page)).at(-1));
  await expect(control(page, 'Plans and water')).toBeVisible();
  await settle(page, 'route-halted');
});

test('acceptance 7: with location denied, Navigate asks for a start point', async ({
  open,
  station,
}) => {
  const page = await open('member', { size: 'tablet' });
  await setSwitches(page, { location: 'denied' });
  await page.reload();
  await tap(page, 'Navigate');
  await expect(control(page, 'Choose a start point', 'heading')).toBeVisible();
  await audit(page, 'route-needs-start');

  for (const [button, name] of [
    ['Set start point', 'Fire station 1'],
    ['Choose a destination', 'General hospital'],
  ]) {
    await tap(page, button);
    await jumpTo(page, objectNamed(station, name));
    await tap(page, /^Use this/);
  }
  await expect(shown(page, /^\d+ min · [\d.]+ k?m$/)).toBeVisible();
  await settle(page, 'route-from-chosen-start');
  expect(
    distanceM((await roadAhead(page))[0], objectNamed(station, 'Fire station 1')),
  ).toBeLessThan(300);
});

test('with no roads and no connection it shows the direct line and its bearing', async ({
  open,
  station,
}) => {
  const page = await open('member', { size: 'small' });
  const fire = { title: 'Heath fire', ...destination(station.town.center, 1500, 90) };
  await pushRecords(await station.as('commander'), 'incidents', [fire]);
  await joinIncident(page);
  await moveTo(page, station.town.center);
  await setAirplane(page, true);
  await tap(page, 'Navigate');
  for (const words of ['Offline: direct line only', 'Bearing 90° E', '1.5 km']) {
    await expect(shown(page, words)).toBeVisible();
  }
  await settle(page, 'route-direct');
  expect(await renderedFeatures(page, { source: 'route-direct' })).not.toEqual([]);

  await setAirplane(page, false);
  await expect(shown(page, /^ETA/)).toBeVisible();
});

test('an admin uploads map data, hears what is wrong with a file, and sets the vehicle', async ({
  open,
  station,
}) => {
  const page = await open('admin');
  const nodes = [0, 400].map((id) => ({ id, ...destination(station.town.center, id, 90) }));
  const file = writePbf({ nodes, ways: [{ id: 1, refs: [0, 400], tags: { highway: 'road' } }] });
  async function upload(name, buffer) {
    const chooser = page.waitForEvent('filechooser');
    await tap(page, 'Upload a newer extract');
    await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }
  await tap(page, 'More');
  await tap(page, /^Settings/);
  await tap(page, /^Vehicle profile/);
  await field(page, 'Height').fill('380');
  await tap(page, 'Save');
  await expect(shown(page, 'At most 6')).toBeVisible();
  await audit(page, 'vehicle');
  await field(page, 'Height').fill('3,8');
  await tap(page, 'Save');
  await expect(shown(page, '3.8 m high · 2.5 m wide · 16 t')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, /^Admin/);
  await tap(page, /^Map data/);
  await upload('half.osm.pbf', file.subarray(0, -20));
  await expect(
    shown(page, /^half.osm.pbf was not loaded. The file is damaged.*stays in service.$/),
  ).toBeVisible();
  await audit(page, 'map-data-failed');
  await upload('one-road.osm.pbf', file);
  await expect(shown(page, /^400 m of roads · 0 addresses/)).toBeVisible();
  await expect(shown(page, 'The extract does not cover this region')).toBeVisible();
  await audit(page, 'map-data');
});
