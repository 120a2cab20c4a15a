import { TOURS } from './screens/tours.mjs';
import { walkerOf } from './screens/walk.mjs';
import { audit, test } from './support/index.mjs';

test.use({ tides: true });

const DEVICES = [
  { size: 'small', language: 'de', mapMode: 'day' },
  { size: 'tablet', language: 'en', mapMode: 'night' },
];

// Audits read the layout, not the pixels.
const deviceScaleFactor = process.env.SCREENSHOTS ? 1 : 0.5;

for (const { size, language, mapMode } of DEVICES) {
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
          await audit(page, `${size}-${language}-${name}`);
        });
        if (name !== 'first-view') continue;
        for (const step of ['layers.title', `layers.${mapMode}`, 'common.close']) await take(step);
      }
    }
  });
}
