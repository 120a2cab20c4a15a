// Reads and drives the home screen's map through the preview's probe.

const REST_MS = 300;

/**
 * Waits until the map has loaded and has stood still long enough for the app to follow it. With
 * `every`, that holds for the maps of other screens too, and the page may have none.
 */
export async function mapIdle(page, { every = false } = {}) {
  const since = await page.evaluateHandle(() => ({ time: performance.now() }));
  await page.waitForFunction(
    ([busy, restMs, all]) => {
      const maps = window.cordonDev?.maps ?? [];
      const isAtWork = (map) => !map?.style || !map.loaded() || map.isMoving();
      if ((all ? maps : [maps[0]]).some(isAtWork)) busy.time = performance.now();
      return performance.now() - busy.time > restMs;
    },
    [since, REST_MS, every],
    { polling: 30 },
  );
}

/** Moves the map as a hand would, so the app stops aiming it. */
export async function jumpTo(page, { lat, lon }, zoom = 16) {
  await page.waitForFunction(() => window.cordonDev?.maps?.[0]);
  await page.evaluate(
    (camera) => void window.cordonDev.maps[0].jumpTo(camera, { originalEvent: {} }),
    { center: [lon, lat], zoom },
  );
  await mapIdle(page);
}

export const cameraOf = (page) =>
  page.evaluate(() => {
    const [map] = window.cordonDev.maps;
    const { lat, lng } = map.getCenter();
    return { center: { lat, lon: lng }, zoom: map.getZoom(), bearing: map.getBearing() };
  });

/** What is really drawn, narrowed by any of `{ source, layer, sourceLayer }`, or to a point `at`. */
export const renderedFeatures = (page, wanted = {}) =>
  page.evaluate(
    ({ at, ...fields }) =>
      (window.cordonDev.maps?.[0]?.queryRenderedFeatures(at && [at.x, at.y]) ?? [])
        .map((found) => ({
          found,
          layer: found.layer.id,
          source: found.source,
          sourceLayer: found.sourceLayer,
        }))
        .filter((one) => Object.entries(fields).every(([name, value]) => one[name] === value))
        .map(({ found, ...names }) => ({
          ...names,
          properties: { ...found.properties },
          geometry: names.sourceLayer ? { type: found.geometry.type } : found.geometry,
        })),
    wanted,
  );

/** What is drawn from vector tiles. */
export const baseFeatures = async (page) =>
  (await renderedFeatures(page)).filter((feature) => feature.sourceLayer);

/** The features that the app has handed to a GeoJSON source. */
export const sourceFeatures = (page, id) =>
  page.evaluate(async (sourceId) => {
    const [map] = window.cordonDev.maps;
    const data = map.style && (await map.getSource(sourceId)?.getData());
    return data ? (data.features ?? [data]) : [];
  }, id);

export const windowPoint = (page, { lat, lon }) =>
  page.evaluate((position) => ({ ...window.cordonDev.maps[0].project(position) }), [lon, lat]);

async function press(page, point, delay) {
  const { x, y } = 'lat' in point ? await windowPoint(page, point) : point;
  await page.mouse.click(x, y, { delay });
}

export const tapMap = (page, point) => press(page, point, 0);
export const longPress = (page, point) => press(page, point, 900);
