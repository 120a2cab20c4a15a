import chunk from 'lodash/chunk.js';
import { bboxCenter, bboxContains, bboxOf, growBbox } from '../../../../domain/geo.js';
import { Problem } from '../../../../domain/Problem.js';
import { insertPicture, removePicturesExcept } from '../../models/radarPictures.js';
import { sha256 } from '../digest.js';
import { areaFor, readFeed } from './feedCache.js';
import { observedTimes } from './sources/wmsTimes.js';

const AREA = { withinM: 50_000, gridDeg: 0.1 };
const HALF_SIDE_M = 150_000;
const AT_ONCE = 4;
const CAPABILITIES_READER = new URL('./sources/wmsCapabilities.js', import.meta.url);

// Its libraries for pictures, XML and HTTP would add a fifth to every start of the server.
const loadWms = () => import('./sources/wms.js');

/** A picture's key follows from all that decides its content, so it is never fetched twice. */
const keyOf = ({ url, layer }, ...parts) =>
  sha256(JSON.stringify([url, layer, parts])).slice(0, 32);

/** Newest first. One frame may fail, as the oldest does when it has just expired. */
async function fetchMissing(frames, held, fetchOne) {
  const missing = frames.filter(({ key }) => !held.has(key)).reverse();
  for (const [turn, some] of chunk(missing, AT_ONCE).entries()) {
    const outcomes = await Promise.allSettled(some.map(fetchOne));
    const fetched = some.filter((_, at) => outcomes[at].status === 'fulfilled');
    fetched.forEach(({ key }) => held.add(key));
    if (fetched.length) continue;
    if (turn === 0 && !held.has(frames.at(-1).key)) throw outcomes[0].reason;
    break;
  }
  return frames.filter(({ key }) => held.has(key));
}

async function legendFor(db, state, source, capabilities) {
  const key = keyOf(source, state.key, 'legend');
  if (state.value?.legend?.key === key) return state.value.legend;
  const { fetchLegend } = await loadWms();
  const legend = await fetchLegend(source, capabilities).catch(() => null);
  if (legend) await insertPicture(db, state.key, key, legend.png);
  return legend && { key, width: legend.width, height: legend.height };
}

export async function loadRadar(context, state, source) {
  const { fetchCapabilities, fetchFrame } = await loadWms();
  const capabilities = await context.workers.run(CAPABILITIES_READER, 'readCapabilities', {
    xml: await fetchCapabilities(source),
    layer: source.layer,
  });
  // Beyond its radars a WMS sends blank pictures, which would read as "no rain".
  if (!bboxContains(capabilities.coverage, state.params)) {
    throw new Problem('source_empty', 'The layer does not cover this place');
  }
  const bbox = growBbox(bboxOf([state.params]), HALF_SIDE_M).map((side) => Number(side.toFixed(4)));
  const offered = observedTimes(capabilities, Date.now()).map((at) => ({
    time: new Date(at).toISOString(),
    bbox,
    key: keyOf(source, state.key, at),
  }));
  if (!offered.length) throw new Problem('source_empty', 'The layer has nothing from the last 2 h');

  const held = new Set(state.value?.frames.map(({ key }) => key));
  const frames = await fetchMissing(offered, held, async ({ key, time }) => {
    await insertPicture(
      context.db,
      state.key,
      key,
      await fetchFrame(source, capabilities, bbox, time),
    );
  });
  const legend = await legendFor(context.db, state, source, capabilities);
  await removePicturesExcept(
    context.db,
    state.key,
    [...frames, legend].map((picture) => picture?.key),
  );
  return { frames, legend, credit: source.credit ?? capabilities.credit };
}

export const readRadarFeed = async (context, point, options) =>
  readFeed(context, 'radar', await areaFor(context, 'radar', point, AREA), options);

export async function radarAround(context, bbox) {
  const { status, value } = context.config.feeds.radar
    ? await readRadarFeed(context, bboxCenter(bbox))
    : { status: 'no_source' };
  return { status, frames: [], legend: null, credit: null, ...value };
}
