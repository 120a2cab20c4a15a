import { randomUUID } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';
import { buildDetail } from '../../../../domain/detail/build/buildDetail.js';
import { cutDetail } from '../../../../domain/detail/detailFile.js';
import { bboxContains, growBbox } from '../../../../domain/geo.js';
import { buildGraph } from '../../../../domain/routing/build/buildGraph.js';
import { cutGraph } from '../../../../domain/routing/build/cutGraph.js';
import { thumbnailOf } from '../../../../domain/routing/build/thumbnail.js';
import { edgesIn, lineOf } from '../../../../domain/routing/graph.js';
import { loadGraph } from '../../../../domain/routing/graphFile.js';
import { lengthOf } from '../../../../domain/routing/lines.js';
import { buildAddressIndex } from '../../../../domain/search/buildAddressIndex.js';
import { packBoundaries } from './boundaryFile.js';
import { packFeatures, unpackFeatures } from './featureFile.js';
import { readExtract } from './readExtract.js';

// These run in worker threads.

// The best way between two places in a region can lead outside it.
const ROAD_MARGIN_M = 2000;
const ADDRESS_MARGIN_M = 200;

const filesOf = (roads, graph, { addresses, landmarks }, bbox) => ({
  files: { roads, addresses: Buffer.from(JSON.stringify(buildAddressIndex(addresses, landmarks))) },
  edition: graph.edition,
  bbox,
  roadKm:
    Math.round(sumBy(edgesIn(graph, bbox), (edge) => lengthOf(lineOf(graph, edge))) / 100) / 10,
  addressCount: addresses.filter(({ number }) => number).length,
});

async function cutRegion({ graph, detail, read: { addresses, landmarks, rivers } }, { id, bbox }) {
  const addressBox = growBbox(bbox, ADDRESS_MARGIN_M);
  const isInside = (point) => bboxContains(addressBox, point);
  const inside = { addresses: addresses.filter(isInside), landmarks: landmarks.filter(isInside) };
  const roadBox = growBbox(bbox, ROAD_MARGIN_M);
  const cut = filesOf(cutGraph(graph, roadBox), graph, inside, bbox);
  // An extract that 1.0 loaded has no detail.
  if (detail) cut.files.detail = await cutDetail(detail, roadBox);
  return { id, ...cut, sketch: thumbnailOf(graph, rivers, bbox) };
}

const cutRegions = (built, regions) => Promise.all(regions.map((one) => cutRegion(built, one)));

/** Builds all that needs the extract's nodes, whose memory is then free for the rest. */
async function buildFromNodes({ path, regions, progress }) {
  const { roads, barriers, restrictions, locate, shapes, ...read } = await readExtract(
    path,
    (fraction) => (progress[0] = 0.45 * fraction),
  );
  progress[0] = 0.5;
  const boxes = regions.map(({ bbox }) => bbox);
  const graphFile = buildGraph({ roads, barriers, restrictions, locate }, randomUUID(), boxes);
  progress[0] = 0.6;
  return { roads: graphFile, detail: buildDetail(shapes, read.addresses), read };
}

/** `progress` is a shared array whose one number rises from 0 to 1. */
export async function buildExtract({ path, regions, progress }) {
  const { roads, detail, read } = await buildFromNodes({ path, regions, progress });
  const graph = loadGraph(roads);
  progress[0] = 0.8;
  const whole = filesOf(roads, graph, read, graph.bbox);
  whole.files.features = packFeatures(read);
  whole.files.boundaries = packBoundaries(read.boundaries);
  whole.files.detail = detail;
  progress[0] = 0.9;
  return { whole, cuts: await cutRegions({ graph, detail, read }, regions) };
}

export const cutExtract = ({ roads, features, detail, regions }) =>
  cutRegions({ graph: loadGraph(roads), detail, read: unpackFeatures(features) }, regions);
