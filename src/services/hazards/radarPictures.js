import compact from 'lodash/compact.js';
import uniqBy from 'lodash/uniqBy.js';
import { bboxOf } from '../../../domain/geo.js';
import { Problem } from '../../../domain/Problem.js';

const pathOf = ({ key }) => `radar/${key}.png`;
const picturesOf = (radar) => compact([radar?.legend, ...(radar?.frames ?? [])]).reverse();

const itemsOf = (radar, traits) =>
  picturesOf(radar).map(({ key }) => ({
    id: key,
    files: [{ path: pathOf({ key }), route: `/radar/${key}`, sizeBytes: radar.sizes?.[key] }],
    ...traits,
  }));

/** Keeps the radar's frames as files, so that the slider and a restart need no connection. */
export function createRadarPictures({ api, files, keeper }) {
  let shown;
  let coming;

  const kept = keeper.add({
    name: 'radar',
    folder: 'radar',
    // The server drops old frames, so only those of its latest list are asked for.
    wanted: () => uniqBy([...itemsOf(coming), ...itemsOf(shown, { paused: true })], 'id'),
    spares: () => shown === undefined,
  });
  const lacking = () => kept.describe().items.filter(({ status }) => status !== 'ready');

  return {
    async load(point) {
      const query = { bbox: bboxOf([point]).join() };
      const { status, ...radar } = await api.get('/radar', { query });
      if (!radar.frames.length) return { status, data: null };
      coming = radar;
      await kept.fetchMissing();
      const failed = lacking().find((item) => item.status !== 'paused');
      if (failed) throw failed.problem ?? new Problem('offline');
      const sizes = picturesOf(radar).map((picture) => [picture.key, kept.sizeOf(pathOf(picture))]);
      return { status, data: { ...radar, sizes: Object.fromEntries(sizes) } };
    },

    /** Switches to the pictures of `radar`, and gives the whole ones their addresses. */
    async present(radar) {
      [shown, coming] = [radar, null];
      await kept.update();
      const withUri = async (picture) =>
        picture && !lacking().some(({ id }) => id === picture.key)
          ? { ...picture, uri: await files.uri(pathOf(picture)) }
          : null;
      return {
        frames: compact(await Promise.all((radar?.frames ?? []).map(withUri))),
        legend: await withUri(radar?.legend),
      };
    },
  };
}
