import { audit, control, expect, field, setAirplane, shown, tap, test } from './support/index.mjs';
import { sourceFeatures } from './support/map.mjs';

async function find(page, text, result) {
  await tap(page, /^Search/);
  await field(page, /^Address/).fill(text);
  await tap(page, result);
}

const iconsIn = async (page, source) =>
  (await sourceFeatures(page, source)).map(({ properties }) => properties.icon).join();

test('a crew reports a hydrant offline, and an admin accepts that and edits a pre-plan', async ({
  open,
}) => {
  const crew = await open('member', { size: 'small' });
  await find(crew, 'h 1001', /H-1001/);
  await setAirplane(crew, true);
  await tap(crew, /Mark as checked today/);
  await expect(shown(crew, 'Checked today')).toBeVisible();
  await tap(crew, /Report a problem/);
  await tap(crew, /No water/);
  await expect(shown(crew, 'Reported: No water, or too little')).toBeVisible();
  await expect.poll(() => iconsIn(crew, 'hydrants')).toContain('-reported');
  await audit(crew, 'hydrant-reported');
  await setAirplane(crew, false);

  const office = await open('admin');
  for (const name of ['More', /^Administration/, /Reports from the field.*2 open/])
    await tap(office, name);
  await audit(office, 'field-reports');
  await tap(office, 'Accept');
  await expect(shown(crew, /^[\d-]+: No water/)).toBeVisible();
  await expect.poll(() => iconsIn(crew, 'hydrants')).not.toContain('-reported');

  for (const name of ['Back', 'Back', 'Back']) await tap(office, name);
  await find(office, 'general hospital', /^General hospital/);
  await tap(office, /Edit object/);
  await tap(office, 'Toxic', 'checkbox');
  await field(office, 'People at night').fill('0');
  await tap(office, 'Key safe: take off the map');
  await tap(office, 'Key safe: set on the map');
  await tap(office, 'Use this point');
  await tap(office, 'Add a contact');
  await field(office, 'Phone of contact 3').fill('+44 (0)7700 900321');
  await audit(office, 'preplan-editor');
  await tap(office, 'Save');
  await expect(control(office, 'Hazards', 'group')).toContainText('Toxic');
  await audit(office, 'preplan');
  await expect(shown(office, '900 by day · 0 at night')).toBeVisible();
  await tap(office, /Key safe.*Steel post/);
  await expect.poll(() => iconsIn(office, 'object-access')).toContain('access-keySafe');
  await tap(office, 'Call +44 (0)7700 900321');
  expect(await office.evaluate(() => globalThis.cordonDev.dialled)).toBe('+447700900321');
  await audit(office, 'preplan-contacts');
});
