import { allMapImages, PIXELS_PER_POINT } from '../../../assets/mapImages.js';
import { fetchMapResource } from '../mapPacks.js';

const VENDOR = '/vendor/maplibre';
const PROTOCOL = 'packs';

/** Sends each of a map's requests through the packs, as the phone's map does. */
export const throughPacks = (url) => ({ url: /^https?:/.test(url) ? `${PROTOCOL}://${url}` : url });

async function loadLibrary() {
  // MapLibre ships only as an ES module with `import.meta`, so the browser loads it, not Metro.
  const maplibre = await import(/* @metro-ignore */ `${VENDOR}/maplibre-gl.mjs`);
  maplibre.setWorkerUrl(`${VENDOR}/maplibre-gl-worker.mjs`);
  maplibre.prewarm();
  maplibre.addProtocol(PROTOCOL, async ({ url, type }, { signal }) => {
    const bytes = await fetchMapResource(url.slice(`${PROTOCOL}://`.length), signal);
    return { data: type === 'json' ? await new Response(bytes).json() : bytes };
  });
  return maplibre;
}

async function loadImages() {
  const [boxes, sheet] = await Promise.all([
    fetch('/vendor/sprite.json').then((response) => response.json()),
    fetch('/vendor/sprite.png').then(async (response) => createImageBitmap(await response.blob())),
  ]);
  const canvas = new OffscreenCanvas(sheet.width, sheet.height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.drawImage(sheet, 0, 0);
  return Object.keys(allMapImages).map((name) => [
    name,
    context.getImageData(...boxes[name]),
    { pixelRatio: PIXELS_PER_POINT },
  ]);
}

/** `[maplibre, images]`, fetched as the page starts, since a later map may open offline. */
export const mapLibrary = Promise.all([loadLibrary(), loadImages()]);
