import times from 'lodash/times.js';
import { pushRecords } from './incidents/steps.mjs';
import { audit, control, expect, field, setAirplane, shown, tap, test } from './support/index.mjs';

test('an old incident is found on the server, read, exported and reopened', async ({
  open,
  station,
}) => {
  const request = await station.as('admin');
  const { center } = station.town;
  const closed = times(60, (n) => {
    const [createdAt, closedAt] = [8, 10].map((hour) =>
      new Date(2020, 0, n + 1, hour).toISOString(),
    );
    return {
      ...center,
      title: n ? `Bin fire ${n}` : 'Mill flood',
      status: 'closed',
      createdAt,
      closedAt,
    };
  });
  const [{ id: incidentId }] = await pushRecords(request, 'incidents', closed);
  await pushRecords(request, 'notes', [{ incidentId, text: 'Cellar is dry' }]);
  await pushRecords(request, 'symbols', [{ incidentId, symbolCode: 'pump', ...center }]);

  const page = await open('commander');
  await tap(page, 'More');
  await tap(page, /^Incidents/);
  await tap(page, 'Closed · 50+', 'radio');
  await setAirplane(page, true);
  await expect(shown(page, /older incidents need a connection/)).toBeVisible();
  await audit(page, 'history-offline');
  await tap(page, /^Bin fire 59/);
  await expect(shown(page, 'This incident is not on this device')).toBeVisible();
  await audit(page, 'history-not-here');
  await setAirplane(page, false);
  await expect(control(page, 'Reopen')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Show older incidents');
  await expect(control(page, 'Closed · 60', 'radio')).toBeVisible();
  await field(page, 'Search incidents').fill('mill');
  await tap(page, /^Mill flood/);
  await tap(page, /^Export situation/);
  await expect.poll(() => page.evaluate(() => window.cordonDev.shared.length)).toBe(1);
  await audit(page, 'history-incident');
  await tap(page, 'Reopen');
  await tap(page, 'Log', 'radio');
  await expect(shown(page, 'Cellar is dry')).toBeVisible();
  await expect(shown(page, /reopened/i)).toBeVisible();
});
