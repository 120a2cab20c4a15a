import chunk from 'lodash/chunk.js';
import compact from 'lodash/compact.js';
import { bboxOf } from '../../../domain/geo.js';

const FOLDER = 'radar';
const AT_ONCE = 3;

const pathOf = ({ key }) => `${FOLDER}/${key}.png`;
const picturesOf = (radar) => compact([radar?.legend, ...(radar?.frames ?? [])]);

/** Keeps the radar's frames as files, so that the slider and a restart need no connection. */
export function createRadarPictures({ api, device: { files } }) {
  const isWhole = async (picture, sizes) =>
    (await files.size(pathOf(picture))) === sizes[picture.key];
  // What a cut refresh has stored, so that the next one goes on from there.
  let stored = {};

  async function keep(picture) {
    if (await isWhole(picture, stored)) return;
    const bytes = await api.bytes(`/radar/${picture.key}`);
    await files.write(pathOf(picture), bytes);
    stored[picture.key] = bytes.length;
  }

  return {
    async load(point, before) {
      const query = { bbox: bboxOf([point]).join() };
      const { status, ...radar } = await api.get('/radar', { query });
      if (!radar.frames.length) return { status, data: null };
      stored = { ...before?.sizes, ...stored };
      const pictures = picturesOf(radar).reverse();
      for (const some of chunk(pictures, AT_ONCE)) await Promise.all(some.map(keep));
      stored = Object.fromEntries(pictures.map(({ key }) => [key, stored[key]]));
      return { status, data: { ...radar, sizes: stored } };
    },

    /** Gives the whole pictures their addresses, and removes the files that are not listed. */
    async present(radar) {
      const listed = picturesOf(radar).map(pathOf);
      for (const name of await files.list(FOLDER)) {
        if (!listed.includes(`${FOLDER}/${name}`)) await files.remove(`${FOLDER}/${name}`);
      }
      const shown = async (picture) =>
        picture && (await isWhole(picture, radar.sizes))
          ? { ...picture, uri: await files.uri(pathOf(picture)) }
          : null;
      return {
        frames: compact(await Promise.all((radar?.frames ?? []).map(shown))),
        legend: await shown(radar?.legend),
      };
    },
  };
}
