import { plumeContours, releaseOf } from '../../domain/plume.js';
import { joinIncident, pushRecords } from './incidents/steps.mjs';
import { audit, control, expect, field, shown, tap, test } from './support/index.mjs';
import { sourceFeatures } from './support/map.mjs';

const RELEASE = { rateGs: 10, windSpeedMs: 3.33, windDirDeg: 270, stability: 'D' };

test('an open form follows a second editor, and saves only its own change', async ({
  open,
  station,
}) => {
  const request = await station.as('admin');
  const { center } = station.town;
  const [flood] = await pushRecords(request, 'incidents', [{ title: 'Flood', ...center }]);
  const run = { ...center, ...RELEASE, thresholds: [1, 10, 100], incidentId: flood.id };
  await pushRecords(request, 'plumes', [{ ...run, contours: plumeContours(releaseOf(run)) }]);
  const stored = async (collection) =>
    (await request('GET', '/sync'))[collection].filter(({ conflictOf }) => !conflictOf);
  async function editElsewhere(collection, fields, isMeant = Boolean) {
    const { id, version: baseVersion } = (await stored(collection)).find(isMeant);
    await request('POST', '/sync', { [collection]: [{ id, baseVersion, ...fields }] });
  }
  const page = await open('admin', { size: 'small' });
  await joinIncident(page);

  await test.step('a plume takes their wind, and keeps the typed rate', async () => {
    await tap(page, 'Layers');
    await tap(page, 'Gas dispersion');
    await field(page, 'Release rate').fill('500');
    await editElsewhere('plumes', { windDirDeg: 90 });
    const blowsWest = async () =>
      (await sourceFeatures(page, 'plume-contours')).map(({ geometry }) =>
        geometry.coordinates[0].every(([lon]) => lon <= center.lon + 1e-6),
      );
    await expect.poll(blowsWest).toEqual([true, true, true]);

    await editElsewhere('plumes', { rateGs: 20 });
    await expect(shown(page, /^Somebody else/)).toBeVisible();
    await expect(field(page, 'Release rate')).toHaveValue('500');
    await audit(page, 'form-changed-elsewhere');
    await tap(page, 'Save');
    await expect
      .poll(() => stored('plumes'))
      .toMatchObject([{ rateGs: 500, windDirDeg: 90, windSpeedMs: 3.33 }]);
  });

  await test.step('the conflict is in More, and settling it can be undone', async () => {
    await tap(page, 'More');
    await expect(control(page, /^1 item/)).toBeVisible();
    await audit(page, 'more-conflict');
    await tap(page, /^1 item/);
    await tap(page, 'Keep B');
    await expect.poll(() => stored('plumes')).toMatchObject([{ rateGs: 20, windDirDeg: 90 }]);
    await tap(page, 'Undo');
    await expect(control(page, 'Keep A')).toBeVisible();
    await audit(page, 'conflict-plume');
    await expect.poll(() => stored('plumes')).toMatchObject([{ rateGs: 500 }]);
    await tap(page, 'Back');
    await tap(page, 'Back');
  });

  await test.step('a closing is announced, and saving into the incident asks', async () => {
    await tap(page, 'Gas plume');
    await field(page, 'Release rate').fill('600');
    await editElsewhere('incidents', { status: 'closed' }, ({ id }) => id === flood.id);
    await expect(shown(page, '“Flood” is closed')).toBeVisible();
    await audit(page, 'closed-elsewhere');
    await tap(page, 'OK');
    await tap(page, 'Save');
    await tap(page.getByRole('dialog'), 'Save');
    await expect.poll(() => stored('plumes')).toMatchObject([{ rateGs: 600 }]);
  });
});
