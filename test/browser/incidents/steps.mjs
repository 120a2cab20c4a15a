import { randomUUID } from 'node:crypto';
import { control, tap } from '../support/actions.mjs';
import { mapIdle, renderedFeatures } from '../support/map.mjs';

const DRAG_STEPS = 4;

/** Pushes records as another commander's device would, and gives them with their ids and versions. */
export async function pushRecords(request, collection, list) {
  const edits = list.map(({ version = 0, ...fields }) => ({
    id: randomUUID(),
    ...fields,
    baseVersion: version,
    updatedAt: new Date().toISOString(),
  }));
  const { results } = await request('POST', '/sync', { [collection]: edits });
  return edits.map((edit, nth) => ({ ...edit, version: results[nth].version }));
}

/** Makes the announced incident the active one, and leaves the map resting on it with no sheet. */
export async function joinIncident(page) {
  await tap(page, 'Open incident');
  await tap(page, 'Close');
  await mapIdle(page);
}

export async function centerOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags a finger through `spots`. The device must have been opened with `hasTouch`. */
export async function swipe(page, first, ...spots) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  let from = first;
  await touch('touchStart', from);
  for (const to of spots) {
    for (let step = 1; step <= DRAG_STEPS; step += 1) {
      const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / DRAG_STEPS;
      await touch('touchMove', { x: along('x'), y: along('y') });
    }
    from = to;
  }
  await touch('touchEnd');
  await browser.detach();
}

export const dragSign = async (page, name, to) =>
  swipe(page, await centerOf(control(page, name, 'radio')), to);

/** The pictures, shapes and captions of the situation that the map really shows. */
export async function situationShown(page) {
  const features = (await renderedFeatures(page)).filter(({ source }) =>
    source.startsWith('situation-'),
  );
  return [
    ...new Set(
      features.map(({ properties: { image, caption, part } }) => image ?? caption ?? part),
    ),
  ].sort();
}
