import { destination } from '../../domain/geo.js';
import { walkerOf } from './screens/walk.mjs';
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
import { mapIdle, sourceFeatures, tapMap, windowPoint } from './support/map.mjs';

const CALLS = 40;
const ringing = (page) => page.evaluate(() => window.cordonDev.ringing);
const pinsOf = async (page) =>
  (await sourceFeatures(page, 'incidents-pins')).map(({ properties }) => properties);

async function dispatchOf(station) {
  const admin = await station.as('admin');
  const { secret } = await admin('POST', '/admin/keys', { name: 'Dispatch', kind: 'alarm' });
  return async (alarm) => {
    const request = { method: 'POST', headers: { Authorization: `Bearer ${secret}` } };
    const reply = await fetch(`${station.url}/alarms`, { ...request, body: JSON.stringify(alarm) });
    return (await reply.json()).incidentId;
  };
}

test('a storm night: the worst call leads, numbers never clash, and an update reaches the crew under way', async ({
  open,
  station,
}) => {
  test.slow();
  const { center, objects } = station.town;
  const [depot] = objects;
  const { lat, lon } = objects.find(({ name }) => name === 'Fire station 1');
  const spotOf = (nth) => destination(center, 200 + 28 * nth, 137.5 * nth);
  const raise = await dispatchOf(station);
  const trapped = {
    externalId: 'T',
    keyword: 'H2',
    title: 'Person trapped',
    address: `${depot.address}, 2nd floor`,
    message: 'Roof has come down',
  };
  const ids = [];
  for (let nth = 0; nth < CALLS; nth += 1) {
    const [title, keyword, priority] =
      nth % 3 ? ['Tree on the road', 'Storm 1'] : ['Flooded cellar', 'Water 1', 'low'];
    ids.push(await raise(nth === 16 ? trapped : { title, keyword, priority, ...spotOf(nth) }));
  }

  const chief = await open('commander', { size: 'tablet' });
  const crew = await open('member', { size: 'small' });
  await setSwitches(crew, { position: { lat, lon, headingDeg: null, speedMs: 0 } });

  await test.step('the crew drives to the most urgent call, with dispatch’s words in view', async () => {
    await expect(shown(crew, '39 more')).toBeVisible();
    await expect(shown(crew, trapped.message)).toBeVisible();
    expect(await ringing(crew)).toBe('alarm');
    await audit(crew, 'storm-alarm');
    await tap(crew, 'Show all in the list');
    await expect.poll(() => ringing(crew)).toBeNull();
    await tap(crew, /^Person trapped/);
    await expect(shown(crew, 'No. 17 · H2')).toBeVisible();
    await audit(crew, 'storm-sheet');
    await tap(crew, 'Navigate');
    await expect(control(crew, 'Next maneuver', 'group')).toBeVisible();
    await expect(control(crew, 'What was reported', 'group')).toContainText(trapped.address);
  });

  await test.step('the commander assigns a call from its pin', async () => {
    await tap(chief, 'Show all in the list');
    await expect(control(chief, /Waiting/).first()).toContainText('Person trapped');
    await tap(chief, 'Show all on the map');
    await mapIdle(chief);
    await tapMap(chief, spotOf(38));
    await expect(shown(chief, 'No. 39 · Storm 1')).toBeVisible();
    await tap(chief, /^Assigned/, 'switch');
    await audit(chief, 'storm-pin');
    await tap(chief, 'Switch incident');
    await expect(shown(chief, '39 waiting · 1 assigned')).toBeVisible();
    await audit(chief, 'storm-list');
    await expect
      .poll(() => pinsOf(crew))
      .toContainEqual(expect.objectContaining({ id: ids[38], figures: '39', words: 'Assigned' }));
  });

  await test.step('a call taken offline has a letter, and then the next free number', async () => {
    await setAirplane(chief, true);
    await tap(chief, 'New incident');
    await field(chief, 'Title').fill('Loose scaffolding');
    await tap(chief, 'Storm 1', 'radio');
    await tap(chief, /^Location/);
    await tap(chief, 'Use this point');
    await audit(chief, 'storm-editor');
    await tap(chief, 'Save');
    await expect(shown(chief, 'No. A · Storm 1')).toBeVisible();
    await raise({ keyword: 'F1', title: 'Youth exercise', drill: true, ...spotOf(41) });
    await expect.poll(() => ringing(crew)).toBe('drill');
    await expect(shown(crew, 'Drill · Youth exercise')).toBeVisible();
    await tap(crew, 'Dismiss');
    await setAirplane(chief, false);
    await expect(shown(chief, 'No. 42 · Storm 1')).toBeVisible();
    await audit(chief, 'storm-drill');
    await tap(chief, 'Dismiss');
    await tap(crew, 'Dismiss');
  });

  await test.step('an update rings, and covers neither the next turn nor the vehicle', async () => {
    await raise({ ...trapped, keyword: 'H3', message: '2 persons missing' });
    const banner = crew.getByRole('alert').filter({ hasText: 'Now H3, was H2' });
    await expect(banner).toContainText('2 persons missing');
    expect(await ringing(crew)).toBe('alarm');
    await mapIdle(crew);
    const turn = await control(crew, 'Next maneuver', 'group').boundingBox();
    expect((await banner.boundingBox()).y).toBeGreaterThan(turn.y + turn.height);
    const isOnMap = ({ x, y }) =>
      [-16, 16].every((dy) =>
        globalThis.document.elementFromPoint(x, y + dy).closest('.maplibregl-map'),
      );
    await audit(crew, 'storm-under-way');
    await expect
      .poll(async () => crew.evaluate(isOnMap, await windowPoint(crew, { lat, lon })))
      .toBe(true);
    await audit(chief, 'storm-update');
    await tap(chief, 'Dismiss');
  });

  await test.step('the tablet’s pane has a title, and lets go of a closed incident', async () => {
    await tap(chief, 'Close');
    await tap(chief, 'More');
    await tap(chief, /^Incidents/);
    await tap(chief, /^Person trapped/);
    await expect(control(chief, 'Person trapped', 'heading')).toBeVisible();
    await audit(chief, 'storm-pane');
    await tap(chief, 'Close incident');
    await tap(chief.getByRole('dialog'), 'Close incident');
    await expect(shown(chief, 'Choose an incident to see its log')).toBeVisible();
  });
});

test('on duty, an alarm shows on the lock, and offers its candidates offline', async ({
  open,
  station,
}) => {
  const [depot] = station.town.objects;
  const { lat, lon } = station.town.objects.find(({ name }) => name === 'Fire station 1');
  const raise = await dispatchOf(station);
  const page = await open('commander', { size: 'small', language: 'de' });
  const { take } = walkerOf(page, 'de', {});
  for (const step of ['map.bar.more', 'settings.title', 'duty.title']) await take(step);
  expect(await page.evaluate(() => [window.cordonDev.awake, window.cordonDev.alarms])).toEqual([
    1, 1,
  ]);
  await audit(page, 'duty-settings');

  await raise({
    keyword: 'B3',
    address: depot.address.replace(/\d+/, '').trim(),
    message: '2 Personen vermisst',
  });
  await setSwitches(page, {
    biometrics: 'failed',
    position: { lat, lon, headingDeg: null, speedMs: 0 },
  });
  await page.reload();
  await expect(shown(page, 'Ein Alarm wartet')).toBeVisible();
  await audit(page, 'duty-locked');
  await setSwitches(page, { biometrics: 'ok' });
  await take('auth.unlock');
  await mapIdle(page);
  await setAirplane(page, true);
  await take('alarm.open');
  const candidate = control(page, 'Mögliche Orte', 'group').getByRole('button').first();
  await expect(candidate).toBeVisible();
  await audit(page, 'duty-candidates');
  await candidate.click();
  await take('candidates.confirm');
  await take('incident.navigate');
  await expect(control(page, 'Meldung', 'group')).toContainText('2 Personen vermisst');
  await audit(page, 'duty-under-way');
});
