import { randomUUID } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';
import { buildDetail } from '../../../../domain/detail/build/buildDetail.js';
import { cutDetail } from '../../../../domain/detail/detailFile.js';
import { bboxContains } from '../../../../domain/geo.js';
import { readerOf } from '../../../../domain/library/parts.js';
import { extentOf } from '../../../../domain/regions/outline.js';
import { buildGraph } from '../../../../domain/routing/build/buildGraph.js';
import { cutGraph, edgesInAny } from '../../../../domain/routing/build/cutGraph.js';
import { thumbnailOf } from '../../../../domain/routing/build/thumbnail.js';
import { lineOf } from '../../../../domain/routing/graph.js';
import { loadGraph } from '../../../../domain/routing/graphFile.js';
import { lengthOf } from '../../../../domain/routing/lines.js';
import { locatorOfWays } from '../../../../domain/routing/osm/nodeTable.js';
import { buildAddressIndex } from '../../../../domain/search/buildAddressIndex.js';
import { openFootprint } from './blankGround.js';
import { packBoundaries, unpackBoundaries } from './boundaryFile.js';
import { packFeatures, unpackFeatures } from './featureFile.js';
import { footprintOf } from './footprint.js';
import { readExtract } from './readExtract.js';
import { ADDRESS_MARGIN_M, boxesAround, reachOf, ROAD_MARGIN_M } from './regionReach.js';

// These run in worker threads.

function countHouses(addresses) {
  let count = 0;
  addresses.forEach(({ street, number }) => street && number && count++);
  return count;
}

const filesOf = (roads, graph, { addresses, landmarks }, { bbox, boxes = [bbox] }) => ({
  files: {
    roads,
    addresses: new TextEncoder().encode(JSON.stringify(buildAddressIndex(addresses, landmarks))),
  },
  edition: graph.edition,
  bbox,
  roadKm:
    Math.round(sumBy(edgesInAny(graph, boxes), (edge) => lengthOf(lineOf(graph, edge))) / 100) / 10,
  addressCount: countHouses(addresses),
});

async function cutRegion({ graph, detail, addresses, landmarks, rivers }, region) {
  const { id, bbox } = region;
  const { boxes } = reachOf(region, ADDRESS_MARGIN_M);
  const isInside = (point) => boxes.some((box) => bboxContains(box, point));
  const inside = { addresses: addresses.filter(isInside), landmarks: landmarks.filter(isInside) };
  const reach = reachOf(region, ROAD_MARGIN_M);
  const cut = filesOf(cutGraph(graph, reach.bbox, reach.boxes), graph, inside, reachOf(region, 0));
  if (detail) cut.files.detail = await cutDetail(readerOf(detail), ...reach.boxes);
  return { id, ...cut, ...extentOf(region), sketch: thumbnailOf(graph, rivers, bbox) };
}

/** An extract that 1.0 loaded has no `detail` and no `footprint`. */
async function cutRegions(built, regions) {
  const isJudged = built.detail && built.footprint && regions.length > 0;
  const reachesPast = isJudged ? await openFootprint(built) : () => false;
  const cuts = [];
  for (const region of regions)
    cuts.push({ ...(await cutRegion(built, region)), partlyOutside: await reachesPast(region) });
  return cuts;
}

// Each step is a function of its own, so that what only it needs leaves the memory as it returns.

async function readAndTile(path, progress) {
  const { locate, shapes, ...read } = await readExtract(path, (done) => (progress[0] = 0.4 * done));
  progress[0] = 0.45;
  const packDetail = buildDetail(shapes);
  return { ...read, packDetail, locate: locatorOfWays(read.roads, locate) };
}

async function buildRoads({ path, regions, progress }) {
  const { roads, barriers, restrictions, locate, ...read } = await readAndTile(path, progress);
  progress[0] = 0.7;
  const boxes = regions.map(({ bbox }) => bbox);
  return {
    ...read,
    roads: buildGraph({ roads, barriers, restrictions, locate }, randomUUID(), boxes),
  };
}

async function buildWhole(task) {
  const { roads, packDetail, boundaries, ...read } = await buildRoads(task);
  const graph = loadGraph(roads);
  task.progress[0] = 0.8;
  const whole = filesOf(roads, graph, read, { bbox: graph.bbox });
  const footprint = footprintOf(graph, read);
  whole.files.features = packFeatures({ ...read, footprint });
  whole.files.boundaries = packBoundaries(boundaries);
  whole.files.detail = packDetail(read.addresses);
  return { ...read, whole, graph, footprint, boundaries, detail: whole.files.detail };
}

/** `task.progress` is a shared array whose one number rises from 0 to 1. */
export async function buildExtract(task, move) {
  const built = await buildWhole(task);
  task.progress[0] = 0.9;
  const cuts = await cutRegions(built, task.regions);
  for (const { files } of [built.whole, ...cuts])
    for (const name of ['roads', 'addresses', 'detail']) move?.(files[name].buffer);
  return { whole: built.whole, cuts };
}

/** Of the `detail`, only what lies around the `regions` is needed. */
export async function cutExtract({ roads, features, boundaries, detail, regions }) {
  const read = await unpackFeatures(features, boxesAround(regions, ADDRESS_MARGIN_M));
  const areas = boundaries && unpackBoundaries(boundaries);
  return cutRegions({ ...read, graph: loadGraph(roads), boundaries: areas, detail }, regions);
}
