import { bearingDeg, destination, distanceM } from '../../domain/geo.js';
import { fromPosition } from '../../domain/geojson.js';
import { pushRecords } from './incidents/steps.mjs';
import { walkerOf } from './screens/walk.mjs';
import { audit, expect, field, setAirplane, setSwitches, shown, test } from './support/index.mjs';
import { mapIdle, sourceFeatures } from './support/map.mjs';
import { getReady } from './support/regions.mjs';

test.use({ feeds: true });

async function walk(page, ...steps) {
  const { take } = walkerOf(page, 'de');
  for (const step of steps) await take(step);
}
const see =
  (words) =>
  ({ page }) =>
    expect(shown(page, words)).toBeVisible();
const type =
  (key, words) =>
  ({ page, t }) =>
    field(page, t(key)).fill(words);
const standAt =
  ({ lat, lon }) =>
  ({ page }) =>
    setSwitches(page, { position: { lat, lon, headingDeg: null, speedMs: 0 } });
const look =
  (name) =>
  async ({ page }) => {
    await mapIdle(page);
    await audit(page, `tanker-${name}`);
  };

test('a tanker crash from UN number to an upwind route', async ({ open, station }) => {
  const request = await station.as('commander');
  const [commander, crew] = await Promise.all(
    ['commander', 'member'].map((role) => open(role, { size: 'small', language: 'de' })),
  );
  await getReady(commander);
  const [crash] = await pushRecords(request, 'incidents', [
    { title: 'Tankwagen', ...station.town.center },
  ]);
  for (const page of [commander, crew]) await walk(page, 'alarm.open', 'common.close');

  await test.step('offline, the commander looks the number up and draws its zones', async () => {
    await setAirplane(commander, true);
    await walk(
      commander,
      /^Suche/,
      type('search.hint', 'UN 1017'),
      look('search'),
      /^UN 1017 · Chlor$/,
    );
    await walk(commander, 'cordon.small', 'cordon.night', see('60 m'), see('1,5 km'));
    await walk(commander, see(/^Für die erste halbe Stunde. Quelle: Emergency/), look('small'));
    await walk(commander, 'cordon.fire', see('800 m'), 'cordon.fire', 'cordon.large', 'cordon.day');
    await walk(
      commander,
      'cordon.ask.container',
      'cordon.containers.truck',
      see('600 m'),
      see('3,4 km'),
    );
    await walk(commander, 'cordon.page.wind', look('wind'), 'common.back', 'cordon.page.inside');
    await walk(commander, see(/^Die Liste ist unvollständig/), see(/^Adressen · [1-9]/));
    await shown(commander, /^\d+, \d+, /).scrollIntoViewIfNeeded();
    await walk(commander, look('doors'), 'common.back', 'cordon.draw');
    await walk(commander, see('Bereiche im Einsatz gespeichert'), look('drawn'));
    await setAirplane(commander, false);
  });

  await test.step('the crew’s route ends at the circle, with the west wind behind it', async () => {
    await expect.poll(() => sourceFeatures(crew, 'cordon-downwind')).toHaveLength(1);
    await walk(crew, standAt(destination(crash, 1400, 270)), 'map.bar.navigate');
    await walk(crew, see(/Dort haben Sie den Wind im Rücken/), look('route'));
    const [route] = await sourceFeatures(crew, 'route');
    const end = fromPosition(route.geometry.coordinates.at(-1));
    expect(distanceM(crash, end)).toBeGreaterThan(595);
    expect(distanceM(crash, end)).toBeLessThan(650);
    expect(Math.abs(bearingDeg(crash, end) - 270)).toBeLessThan(70);
    await walk(crew, standAt(end), look('halted'));
  });

  await walk(commander, 'incident.chip', see('UN 1017 · Chlor'), look('sheet'));
  await walk(commander, 'incident.details', 'incident.log');
  await walk(commander, see(/Sperrbereich 600 m.*UN 1017/));
});
