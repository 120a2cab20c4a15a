import { readFile } from 'node:fs/promises';
import sortBy from 'lodash/sortBy.js';
import { inRepo } from '../../dev/machine/paths.mjs';
import { destination, distanceM } from '../../domain/geo.js';
import { fromPosition } from '../../domain/geojson.js';
import { pushRecords } from './incidents/steps.mjs';
import { stageFire } from './screens/scene.mjs';
import { walkerOf } from './screens/walk.mjs';
import { audit, control, expect, field, setSwitches, test } from './support/index.mjs';
import {
  jumpTo,
  longPress,
  mapIdle,
  renderedFeatures,
  sourceFeatures,
  tapMap,
  windowPoint,
} from './support/map.mjs';

test.use({ documents: true, feeds: true });

const [CLOSE, DONE, LAYERS] = ['common.close', 'common.done', 'layers.title'];

const pointsOf =
  (...sources) =>
  async ({ page }) =>
    (await Promise.all(sources.map((source) => sourceFeatures(page, source))))
      .flat()
      .flatMap(({ geometry: { type, coordinates } }) =>
        type === 'Point' ? [coordinates] : coordinates.flat(),
      )
      .map(fromPosition);
const first = (points) => async (scene) => (await points(scene)).slice(0, 1);
const sign = first(pointsOf('situation-fresh-signs', 'situation-settled-signs'));
const gauge = first(pointsOf('gauges'));
const depot = ({ station }) => station.town.objects.slice(0, 1);
const vehicle = ({ station }) =>
  station.town.objects.filter(({ name }) => name === 'Fire station 1');
function depotAndWater(scene) {
  const [place] = depot(scene);
  return [
    place,
    ...sortBy(scene.station.town.hydrants, (one) => distanceM(place, one)).slice(0, 5),
  ];
}

const touchFirst = (points, touch) => async (scene) => {
  await expect.poll(() => points(scene)).not.toEqual([]);
  const [spot] = await points(scene);
  await jumpTo(scene.page, spot);
  await touch(scene.page, spot);
};
const type =
  (key, text) =>
  ({ page, t }) =>
    field(page, t(key)).fill(text);

/** A tool, what the map must show with it, and the steps to it from the row above. */
// prettier-ignore
const ROWS = [
  ['incident', depot, 'incident.chip'],
  ['board', depot, 'board.title'],
  ['board', depot, 'incident.log'],
  ['incidentEditor', null, CLOSE, 'incident.details', 'incident.edit'],
  ['pick', depot, 'incident.location'],
  ['place', depotAndWater, CLOSE, CLOSE, /^Suche/, type('search.hint', 'mill'), /^Mill Street depot/],
  ['editPlace', depot, 'placeEditor.objects.edit'],
  ['layers', null, CLOSE, LAYERS],
  ['weather', null, 'hazards.open.weather'],
  ['radar', null, LAYERS, 'hazards.open.radar'],
  ['cordon', pointsOf('cordon-downwind'), CLOSE, LAYERS, 'cordon.title', type('cordon.field', 'Benzin'), /^UN 1203/],
  ['plume', pointsOf('plume-caution'), CLOSE, LAYERS, 'hazards.open.plume'],
  ['draw', null, 'common.save', 'map.bar.draw'],
  ['symbols', null, DONE, 'map.bar.symbols'],
  ['situationItem', sign, DONE, touchFirst(sign, longPress)],
  ['documentLayer', null, DONE, 'map.bar.info', type('info.search.label', 'festival'), /^Street festival$/],
  ['gauge', gauge, CLOSE, LAYERS, 'hazards.layer.gauges', CLOSE, touchFirst(gauge, tapMap)],
  ['closures', null, LAYERS, 'closure.open'],
  ['closureEditor', null, 'closure.add'],
  ['navigate', vehicle, CLOSE, CLOSE, 'map.bar.navigate', 'route.recenter'],
  ['navigate', vehicle, 'route.stop.goOn'],
  ['place', vehicle, ({ page }) => longPress(page, { x: 60, y: 380 })],
  ['navigate', vehicle, CLOSE],
];
// On a phone a plan opens in the Viewer.
// Search's keyboard and results need the whole screen. The row of `place` checks what it finds.
const FULL_SCREEN = ['plan', 'search'];

/** Runs in the page. The tallest band in which nothing lies over the map but the buttons at its edge. */
function clearBand() {
  const { document, innerHeight } = globalThis;
  const isMap = (x, y) =>
    document.elementFromPoint(x, y)?.closest('.maplibregl-map, [data-testid^=grip]');
  let [best, top] = [{ top: 0, bottom: 0 }, 0];
  for (let y = 0; y < innerHeight; y += 1) {
    if (![40, 110, 180, 270].every((x) => isMap(x, y))) top = y + 1;
    else if (y + 1 - top > best.bottom - best.top) best = { top, bottom: y + 1 };
  }
  return best;
}

async function faultsOf(scene, subject) {
  const { page } = scene;
  const { width, height } = page.viewportSize();
  const { top, bottom } = await page.evaluate(clearBand);
  const faults = bottom - top < height / 3 ? [`only ${bottom - top} points of map`] : [];
  const points = (await subject?.(scene)) ?? [];
  if (subject && !points.length) faults.push('nothing is drawn');
  for (const { x, y } of await Promise.all(points.map((point) => windowPoint(page, point))))
    if (x < 0 || x > width || y < top || y > bottom) return [...faults, `${x}, ${y} is hidden`];
  return faults;
}

test('on a small phone, every tool leaves a third of the screen to its subject', async ({
  open,
  station,
}) => {
  const table = await readFile(inRepo('src/screens/map/tools.js'), 'utf8');
  const tools = [...table.matchAll(/^ {2}(\w+): {/gm)].map(([, name]) => name);
  expect(new Set([...ROWS.map(([name]) => name), ...FULL_SCREEN])).toEqual(new Set(tools));

  const fire = await stageFire(station);
  const page = await open('admin', { size: 'small', language: 'de' });
  const scene = { page, station };
  const { take } = walkerOf(page, 'de', scene);
  const [{ lat, lon }] = vehicle(scene);
  await setSwitches(page, { position: { lat, lon, headingDeg: null, speedMs: 0 } });
  for (const step of [
    'alarm.open',
    CLOSE,
    LAYERS,
    'hazards.layer.weather',
    'hazards.layer.radar',
    CLOSE,
  ])
    await take(step);

  await test.step('an area’s measure keeps off the name of the object in it', async () => {
    await jumpTo(page, fire, 17);
    const { x, y } = await windowPoint(page, fire);
    const wordsAt = async (down) =>
      (await renderedFeatures(page, { at: { x, y: y + down } })).flatMap(
        ({ source }) => source.match(/object-names|captions/) ?? [],
      );
    await expect
      .poll(() => Promise.all([28, -28].map(wordsAt)))
      .toEqual([['object-names'], ['captions']]);
  });

  for (const [at, [name, subject, ...steps]] of ROWS.entries()) {
    await test.step(name, async () => {
      for (const step of steps) await take(step);
      await mapIdle(page);
      await expect
        .configure({ soft: true })
        .poll(() => faultsOf(scene, subject), { message: name })
        .toEqual([]);
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/clear-${at}-${name}.png` });
    });
  }

  await test.step('an alarm stands below the next turn', async () => {
    await pushRecords(await station.as('commander'), 'incidents', [
      { title: 'Barn fire', ...destination(fire, 500, 0) },
    ]);
    const alarm = await page.getByRole('alert').filter({ hasText: 'Barn fire' }).boundingBox();
    const turn = await take(({ t }) =>
      control(page, t('route.nextManeuver'), 'group').boundingBox(),
    );
    expect(alarm.y).toBeGreaterThan(turn.y + turn.height);
    await audit(page, 'alarm-under-way');
  });
});
