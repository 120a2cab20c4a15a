import { randomUUID } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';
import { buildDetail } from '../../../../domain/detail/build/buildDetail.js';
import { cutDetail } from '../../../../domain/detail/detailFile.js';
import { bboxContains, growBbox } from '../../../../domain/geo.js';
import { coverOf } from '../../../../domain/regions/cover.js';
import { extentOf } from '../../../../domain/regions/outline.js';
import { buildGraph } from '../../../../domain/routing/build/buildGraph.js';
import { cutGraph, edgesInAny } from '../../../../domain/routing/build/cutGraph.js';
import { thumbnailOf } from '../../../../domain/routing/build/thumbnail.js';
import { lineOf } from '../../../../domain/routing/graph.js';
import { loadGraph } from '../../../../domain/routing/graphFile.js';
import { lengthOf } from '../../../../domain/routing/lines.js';
import { locatorOfWays } from '../../../../domain/routing/osm/nodeTable.js';
import { buildAddressIndex } from '../../../../domain/search/buildAddressIndex.js';
import { reachesPastExtract } from './blankGround.js';
import { packBoundaries } from './boundaryFile.js';
import { packFeatures, unpackFeatures } from './featureFile.js';
import { readExtract } from './readExtract.js';

// These run in worker threads.

// The best way between two places in a region can lead outside it.
const ROAD_MARGIN_M = 2000;
const ADDRESS_MARGIN_M = 200;
const COVER_ZOOM = 16;

/** A region and `beyondM` around it: the `bbox` of all that, and the few `boxes` that cover it. */
function reachOf(region, beyondM) {
  const { outline, marginM } = extentOf(region);
  const bbox = growBbox(region.bbox, beyondM);
  const wider = { bbox, outline, marginM: marginM + beyondM };
  return { bbox, boxes: outline ? coverOf(wider, COVER_ZOOM) : [bbox] };
}

const filesOf = (roads, graph, { addresses, landmarks }, { bbox, boxes = [bbox] }) => ({
  files: { roads, addresses: Buffer.from(JSON.stringify(buildAddressIndex(addresses, landmarks))) },
  edition: graph.edition,
  bbox,
  roadKm:
    Math.round(sumBy(edgesInAny(graph, boxes), (edge) => lengthOf(lineOf(graph, edge))) / 100) / 10,
  addressCount: addresses.filter(({ number }) => number).length,
});

async function cutRegion({ graph, detail, read: { addresses, landmarks, rivers, coast } }, region) {
  const { id, bbox } = region;
  const { boxes } = reachOf(region, ADDRESS_MARGIN_M);
  const isInside = (point) => boxes.some((box) => bboxContains(box, point));
  const inside = { addresses: addresses.filter(isInside), landmarks: landmarks.filter(isInside) };
  const reach = reachOf(region, ROAD_MARGIN_M);
  const cut = filesOf(cutGraph(graph, reach.bbox, reach.boxes), graph, inside, reachOf(region, 0));
  cut.partlyOutside = await reachesPastExtract({ graph, detail, coast }, region);
  // An extract that 1.0 loaded has no detail.
  if (detail) cut.files.detail = await cutDetail(detail, ...reach.boxes);
  return { id, ...cut, ...extentOf(region), sketch: thumbnailOf(graph, rivers, bbox) };
}

const cutRegions = (built, regions) => Promise.all(regions.map((one) => cutRegion(built, one)));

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
  whole.files.features = packFeatures(read);
  whole.files.boundaries = packBoundaries(boundaries);
  whole.files.detail = packDetail(read.addresses);
  return { whole, graph, read, detail: whole.files.detail };
}

/** `task.progress` is a shared array whose one number rises from 0 to 1. */
export async function buildExtract(task, move) {
  const built = await buildWhole(task);
  task.progress[0] = 0.9;
  const cuts = await cutRegions(built, task.regions);
  for (const { files } of [built.whole, ...cuts]) move?.(files.detail.buffer);
  return { whole: built.whole, cuts };
}

export const cutExtract = ({ roads, features, detail, regions }) =>
  cutRegions({ graph: loadGraph(roads), detail, read: unpackFeatures(features) }, regions);
