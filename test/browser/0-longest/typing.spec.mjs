import { pushRecords } from '../incidents/steps.mjs';
import { walkerOf } from '../screens/walk.mjs';
import { expect, field, shown, test } from '../support/index.mjs';

test.use({ documents: true });

const [BACK, MORE] = ['common.back', 'map.bar.more'];
const PLAN = /^Mill Street depot, fire plan$/;

/** Types on a slowed processor, past the last hit and back, so that the list shrinks and grows. */
const type =
  (label, text, found) =>
  async ({ page, t, slowDown }) => {
    const input = field(page, t(label));
    await input.click();
    await slowDown(4);
    await input.pressSequentially(`${text}qq`, { delay: 100 });
    for (const key of ['Backspace', 'Backspace']) await input.press(key);
    await slowDown(1);
    await expect(input).toHaveValue(text);
    await expect(shown(page, found)).toBeVisible();
  };

// prettier-ignore
const JOURNEYS = [
  ['map.bar.info', type('info.search.label', 'handwheel', /red handwheel/)],
  ['map.bar.info', type('info.search.label', 'solvent', PLAN), PLAN, 'common.clear', type('viewer.findField', 'solvent', /solvent/i)],
  [/^Search/, type('search.hint', 'mill', 'Mill Street depot'), /^Mill Street depot/, 'placeEditor.objects.edit', type('info.picker.search', 'school', /^Riverside school/)],
  [MORE, 'more.Incidents.title', /^Closed/, type('incident.search', 'tree 11', 'Tree 11')],
  [MORE, 'more.Admin.title', 'admin.areas.hydrants', type('placeList.hydrants.search', 'H-102', /H-102/),
    BACK, 'admin.areas.objects', type('placeList.objects.search', 'depot', 'Mill Street depot'),
    BACK, 'admin.areas.users', type('admin.users.search', 'comm', /commander/i),
    BACK, 'admin.areas.devices', type('devices.search', 'adm', /^admin ·/)],
  ['layers.title', 'cordon.title', type('cordon.field', '1017', /chlorine/i)],
  ['map.bar.info', 'info.options', 'info.action.linkPlans', /^Hydrant map, center/, type('placeList.objects.search', 'depot', 'Mill Street depot')],
  [MORE, 'more.Regions.title', 'regions.editor.new', /^By name$/, type('regions.pick.boundary', 'kings', 'Kingsmead')],
];

test('every search field takes real keystrokes on a slow device', async ({ open, station }) => {
  const closed = { status: 'closed', lat: null, lon: null };
  await pushRecords(
    await station.as('admin'),
    'incidents',
    Array.from({ length: 12 }, (_, at) => ({ title: `Tree ${at}`, ...closed })),
  );
  const page = await open('admin', { reducedMotion: 'reduce', deviceScaleFactor: 0.5 });
  const devTools = await page.context().newCDPSession(page);
  const slowDown = (rate) => devTools.send('Emulation.setCPUThrottlingRate', { rate });
  const { take, backToMap } = walkerOf(page, 'en', { slowDown });

  for (const steps of JOURNEYS) {
    await backToMap();
    for (const step of steps) await take(step);
  }
});
