import { expect, shown, tap } from '../support/index.mjs';

/** Opens the information center from the map, once every document has arrived. */
export async function openLibrary(page) {
  await tap(page, 'Info');
  await expect(shown(page, /all on this device|alle auf dem Gerät/)).toBeVisible();
}

export const pdfView = (page) => page.getByTestId('pdf-view').filter({ visible: true });

export const pageIsDrawn = (page, number) =>
  expect(
    pdfView(page).locator(`[data-page-number="${number}"]:not(.loadingIcon) canvas`).first(),
  ).toBeInViewport();

/** Canvas pixels for each screen pixel, in the sharpest canvas at the middle of the PDF view. */
export const sharpnessOf = (page) =>
  pdfView(page).evaluate((view) => {
    const frame = view.getBoundingClientRect();
    const [x, y] = [frame.x + frame.width / 2, frame.y + frame.height / 2];
    const sharpness = [...view.querySelectorAll('canvas')].map((canvas) => {
      const { left, right, top, bottom, width } = canvas.getBoundingClientRect();
      const covers = left < x && x < right && top < y && y < bottom;
      return covers ? canvas.width / width / globalThis.devicePixelRatio : 0;
    });
    return Math.max(0, ...sharpness);
  });

/** The middle of all that is drawn in the rings' colour on a page, in per cent from its top left. */
export const middleOfRings = (page, number) =>
  pdfView(page)
    .locator(`[data-page-number="${number}"] canvas`)
    .first()
    .evaluate((canvas) => {
      const { data, width, height } = canvas
        .getContext('2d')
        .getImageData(0, 0, canvas.width || 1, canvas.height || 1);
      const [xs, ys] = [[], []];
      for (let at = 0; at < width * height; at++) {
        if (Math.min(data[4 * at], data[4 * at + 2]) - data[4 * at + 1] < 60) continue;
        xs.push((at % width) / width);
        ys.push(Math.floor(at / width) / height);
      }
      return [xs, ys].map((all) => Math.round(50 * (Math.min(...all) + Math.max(...all))));
    });

/** Spreads two fingers around a point, to `factor` times their distance. */
export async function pinch(page, { x, y }, factor) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, spread) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spread ? [-1, 1].map((side, id) => ({ id, x: x + side * spread, y })) : [],
    });
  await touch('touchStart', 30);
  for (let step = 1; step <= 8; step++) await touch('touchMove', 30 * factor ** (step / 8));
  await touch('touchEnd');
}
