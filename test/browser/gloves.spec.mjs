import { destination } from '../../domain/geo.js';
import { joinIncident, pushRecords } from './incidents/steps.mjs';
import { control, expect, field, shown, tap, test } from './support/index.mjs';
import { mapIdle } from './support/map.mjs';

/** Taps `first`, and `second` in the very frame in which a dialog shows it. */
async function tapThrough(page, first, second) {
  const landed = await page.evaluateHandle((label) => {
    const done = new Promise((resolve) => {
      const watcher = new globalThis.MutationObserver(() => {
        const button = globalThis.document.querySelector(`[role=dialog] [aria-label="${label}"]`);
        if (!button) return;
        watcher.disconnect();
        setTimeout(() => resolve(button.click()));
      });
      watcher.observe(globalThis.document.body, { childList: true, subtree: true });
    });
    return { done };
  }, second);
  await tap(page, first);
  await landed.evaluate(({ done }) => done);
}

async function find(page, text, result) {
  await tap(page, /^Search/);
  await field(page, /^Address/).fill(text);
  await tap(page, result);
}

test('a double tap acts once, and typed text is never dropped unasked', async ({
  open,
  station,
}) => {
  const request = await station.as('admin');
  const { center } = station.town;
  const [flood] = await pushRecords(request, 'incidents', [{ title: 'Flood', ...center }]);
  await request('POST', '/admin/keys', { name: 'County', kind: 'alarm' });
  const page = await open('admin');
  await joinIncident(page);

  await test.step('one vehicle is placed', async () => {
    await tap(page, 'Symbols');
    await control(page, 'Engine', 'radio').dblclick();
    await mapIdle(page);
    await page.mouse.dblclick(100, 300);
    await tap(page, 'Undo');
    await expect(control(page, 'Redo')).toBeEnabled();
    await expect(control(page, 'Undo')).toBeDisabled();
    await tap(page, 'Done');
  });

  await test.step('one conflict is settled', async () => {
    const pump = { incidentId: flood.id, symbolCode: 'pump', label: 'Pump', ...center };
    const pumps = await pushRecords(request, 'symbols', [pump, pump]);
    for (const role of ['admin', 'commander'])
      await pushRecords(
        await station.as(role),
        'symbols',
        pumps.map((one) => ({ ...one, label: role })),
      );
    await tap(page, /^Incident Flood/);
    await tap(page, /^2 items/);
    await control(page, 'Keep A').dblclick();
    await tap(page, 'Back');
    await expect(control(page, /^1 item/)).toBeVisible();
    await tap(page, 'Close');
  });

  await test.step('a hydrant stays defect', async () => {
    await find(page, 'h 1002', /H-1002/);
    await control(page, /Mark as defect/).dblclick();
    await expect(control(page, /Mark as in service/)).toBeVisible();
  });

  await test.step('another editor and an alarm ask first', async () => {
    await find(page, 'mill', /^Mill Street depot/);
    await tap(page, /Edit object/);
    await field(page, 'Name').fill('Half typed');
    await tap(page, 'Fold the panel');
    await find(page, 'h 1002', /H-1002/);
    await expect(control(page, /Mark as in service/)).toBeVisible();
    await tap(page, /Edit hydrant/);
    await tap(page, 'Keep editing');
    await tap(page, 'Unfold the panel');
    await pushRecords(request, 'incidents', [{ title: 'Barn', ...destination(center, 500, 0) }]);
    await tap(page, 'Open incident');
    await tap(page, 'Keep editing');
    await expect(field(page, 'Name')).toHaveValue('Half typed');
    await tap(page, 'Open incident');
    await tap(page, 'Discard');
    await expect(control(page, 'Barn', 'heading')).toBeVisible();
    await tap(page, 'Close');
  });

  await test.step('back asks before it closes a prompt', async () => {
    for (const name of ['More', /^Administration/, /^Intake keys/, /Issue an alarm key/])
      await tap(page, name);
    await field(page, 'Who will use it?').fill('City');
    await page.keyboard.press('Escape');
    await tap(page, 'Keep editing');
    await expect(field(page, 'Who will use it?')).toHaveValue('City');
    await tap(page, 'Cancel');
  });

  await test.step('no key is revoked, and nobody is signed out', async () => {
    await tapThrough(page, 'Revoke County', 'Revoke');
    await tap(page, 'Cancel');
    await expect(shown(page, 'County')).toBeVisible();
    for (const name of ['Back', 'Back', /^Settings/]) await tap(page, name);
    await tapThrough(page, /Sign out/, 'Sign out');
    await tap(page, 'Cancel');
  });
});
