import { distanceM } from '../../domain/geo.js';
import { fromPosition } from '../../domain/geojson.js';
import {
  centerOf,
  dragSign,
  joinIncident,
  pushRecords,
  situationShown,
  swipe,
} from './incidents/steps.mjs';
import { audit, control, expect, field, setAirplane, shown, tap, test } from './support/index.mjs';
import {
  cameraOf,
  jumpTo,
  longPress,
  mapIdle,
  sourceFeatures,
  tapMap,
  windowPoint,
} from './support/map.mjs';

const AREA = expect.stringMatching(/ (ha|m²)$/);

test('acceptance 5 and 6: what a commander draws offline reaches a member, who has no tools', async ({
  open,
}) => {
  const [commander, member] = await Promise.all([
    open('commander', { hasTouch: true }),
    open('member'),
  ]);
  const ENGINE = { x: 90, y: 420 };
  await mapIdle(commander);
  await setAirplane(commander, true);

  await test.step('acceptance 5: create, draw and place offline, then reconnect', async () => {
    await tap(commander, 'Draw');
    await field(commander, 'Title').fill('Warehouse fire');
    await tap(commander, 'Save');
    await audit(commander, 'incident-editor');
    await tap(commander, /^Choose a location/);
    await tap(commander, 'Use this point');
    await tap(commander, 'Save');

    await tap(commander, 'Polygon', 'radio');
    await mapIdle(commander);
    for (const [x, y] of [
      [140, 230],
      [280, 250],
      [260, 360],
      [150, 340],
    ])
      await tapMap(commander, { x, y });
    await audit(commander, 'draw');
    await tap(commander, 'Finish');
    await tap(commander, 'Done');
    await tap(commander, 'Symbols');
    await field(commander, 'Label').fill('Engine 1');
    await dragSign(commander, 'Engine', ENGINE);
    const drawn = [AREA, 'Engine 1', 'polygon', 'sign-engine'];
    await expect.poll(() => situationShown(commander)).toEqual([...drawn, 'state-local']);
    await audit(commander, 'symbols');
    await tap(commander, 'Done');
    await longPress(commander, ENGINE);
    await expect(shown(commander, 'Local')).toBeVisible();
    await audit(commander, 'symbol');

    await setAirplane(commander, false);
    await expect(shown(commander, 'Synced')).toBeVisible();
    await expect.poll(() => situationShown(commander)).toEqual(drawn);
    await joinIncident(member);
    await expect.poll(() => situationShown(member)).toEqual(drawn);
  });

  await test.step('acceptance 6: the member has no drawing or symbol tools', async () => {
    await expect(control(member, 'Navigate')).toBeVisible();
    await expect(control(member, /^(Draw|Symbols)$/)).toHaveCount(0);
    const [sign] = await sourceFeatures(member, 'situation-fresh-signs');
    const spot = fromPosition(sign.geometry.coordinates);
    // Where the incident's sheet left the map, the sign lies under the offer to download.
    await jumpTo(member, spot);
    await longPress(member, spot);
    await expect(control(member, 'Engine 1', 'heading')).toBeVisible();
    await expect(control(member, /^(Delete|Label|Undo)$/)).toHaveCount(0);
    await expect(member.getByTestId(/^grip/)).toHaveCount(0);
  });
});

test('each tool draws, and what is drawn can be moved, reshaped, turned and taken back', async ({
  open,
  station,
}) => {
  const request = await station.as('commander');
  const [{ id }] = await pushRecords(request, 'incidents', [
    { title: 'Gas leak', ...station.town.center },
  ]);
  const page = await open('commander', { hasTouch: true });
  const stored = async (kind) =>
    (await request('GET', `/incidents/${id}/situation`)).features.find(
      ({ properties }) => (properties.kind ?? properties.layer) === kind,
    );
  const spotOf = async (position) => {
    const { x, y } = await windowPoint(page, fromPosition(position));
    return { x: Math.round(x), y: Math.round(y) };
  };
  const grip = (role) => centerOf(page.getByTestId(`grip-${role}`).last());
  await joinIncident(page);
  await tap(page, 'Draw');

  await test.step('the map moves mid-arrow, and undo takes back one point', async () => {
    await tap(page, 'Arrow', 'radio');
    await tapMap(page, { x: 60, y: 300 });
    const before = await cameraOf(page);
    await swipe(page, { x: 200, y: 480 }, { x: 210, y: 490 }, { x: 220, y: 500 });
    await mapIdle(page);
    expect(distanceM(before.center, (await cameraOf(page)).center)).toBeGreaterThan(5);
    await tapMap(page, { x: 260, y: 260 });
    await tapMap(page, { x: 40, y: 540 });
    await tap(page, 'Undo');
    await tap(page, 'Finish');
    await expect.poll(async () => (await stored('arrow'))?.geometry.coordinates.length).toBe(2);
  });

  await test.step('the arrow is reshaped and recoloured', async () => {
    await tap(page, 'Select', 'radio');
    await tapMap(page, { x: 255, y: 262 });
    await swipe(page, await grip('vertex'), { x: 240, y: 220 });
    await tap(page, 'Blue', 'radio');
    await expect.poll(async () => (await stored('arrow')).properties.color).toBe('#1565c0');
    expect(await spotOf((await stored('arrow')).geometry.coordinates[1])).toEqual({
      x: 240,
      y: 220,
    });
    await tap(page, 'Done');
  });

  await test.step('freehand, text and a danger circle', async () => {
    await tap(page, 'Freehand', 'radio');
    await swipe(page, { x: 40, y: 500 }, { x: 120, y: 540 }, { x: 200, y: 500 });
    await tap(page, 'Text', 'radio');
    await tapMap(page, { x: 90, y: 230 });
    await control(page, 'Text', 'textbox').fill('Gate 2');
    await tap(page, 'Save');
    await tap(page, 'Danger', 'radio');
    await tap(page, '50 m', 'radio');
    await tapMap(page, { x: 200, y: 400 });
    await expect
      .poll(() => situationShown(page))
      .toEqual(expect.arrayContaining(['freehand', 'Gate 2', 'circle', '50 m']));
    await tap(page, 'Done');
  });

  await test.step('a sign from the next page is placed, moved, turned, deleted and brought back', async () => {
    await tap(page, 'Symbols');
    const tanker = await centerOf(control(page, 'Tanker', 'radio'));
    await swipe(page, tanker, { ...tanker, x: 40 });
    await tap(page, 'Boat', 'radio');
    await tapMap(page, { x: 100, y: 400 });
    await swipe(page, await grip('body'), { x: 180, y: 340 });
    await expect
      .poll(() => grip('body'))
      .toEqual({ x: expect.closeTo(180, 0), y: expect.closeTo(340, 0) });
    await longPress(page, { x: 180, y: 340 });
    await swipe(page, await grip('rotate'), { x: 270, y: 340 });
    await expect(shown(page, '90°')).toBeVisible();
    await tap(page, 'Delete');
    await expect.poll(() => stored('symbol')).toBeUndefined();
    await tap(page, 'Undo');
    await expect.poll(async () => (await stored('symbol'))?.properties.rotationDeg).toBe(90);
    expect(await spotOf((await stored('symbol')).geometry.coordinates)).toEqual({ x: 180, y: 340 });
  });

  await test.step('with no tool open, a symbol is dragged, put back and opened', async () => {
    const symbolSpot = async () => spotOf((await stored('symbol')).geometry.coordinates);
    await tap(page, 'Done');
    await expect(control(page, 'Navigate')).toBeVisible();
    await swipe(page, await grip('body'), { x: 110, y: 440 });
    await expect.poll(symbolSpot).toEqual({ x: 110, y: 440 });
    await tap(page, 'Undo');
    await expect.poll(symbolSpot).toEqual({ x: 180, y: 340 });
    await page.getByTestId('grip-body').click();
    await expect(control(page, 'Boat', 'heading')).toBeVisible();
    await tap(page, 'Done');
  });

  await test.step('a line counts its hoses, and the nearest water tells its flow', async () => {
    await setAirplane(page, true);
    await tap(page, 'Draw');
    await tap(page, 'Line', 'radio');
    for (const x of [60, 300]) await tapMap(page, { x, y: 460 });
    await expect(page.getByText(/m · \d+ hoses$/)).toBeVisible();
    await audit(page, 'hoses');
    await tap(page, 'Finish');
    await tap(page, 'Done');
    await tap(page, /^Incident /);
    await expect(control(page, /^Nearest water.*(l\/min|unknown)$/i)).toBeVisible();
    await audit(page, 'nearest-water');
  });

  await test.step('the log has the line while it is still on the device', async () => {
    await tap(page, /^Log/);
    await expect(shown(page, 'Line added')).toBeVisible();
    await audit(page, 'offline-log');
  });
});
