import { TOURS } from '../screens/tours.mjs';
import { walkerOf } from '../screens/walk.mjs';
import { audit, test } from '../support/index.mjs';

test.use({ documents: true, feeds: true, tides: true });

const DEVICES = (process.env.SCREEN_DEVICES ?? 'small-de-day tablet-en-night').split(' ');

// Audits read the layout, not the pixels.
const deviceScaleFactor = process.env.SCREENSHOTS ? 1 : 0.5;

for (const device of DEVICES) {
  const [size, language, mapMode] = device.split('-');
  test(`every screen keeps its targets, labels and contrast: ${size}, ${language}, ${mapMode}`, async ({
    open,
    station,
  }) => {
    test.slow();
    const page = await open(null, { size, language, deviceScaleFactor });
    const { take, backToMap } = walkerOf(page, language, { station });

    for (const [tour, rows] of Object.entries(TOURS)) {
      if (tour !== 'start') await backToMap();
      for (const [name, ...steps] of rows) {
        await test.step(name, async () => {
          for (const step of steps) await take(step);
          await audit(page, `${device}-${name}`);
        });
        if (name !== 'first-view') continue;
        for (const step of ['layers.title', `layers.${mapMode}`, 'common.close']) await take(step);
      }
    }
  });
}
