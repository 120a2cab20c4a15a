import { randomUUID } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';
import { bboxContains, growBbox } from '../../../../domain/geo.js';
import { buildGraph } from '../../../../domain/routing/build/buildGraph.js';
import { cutGraph } from '../../../../domain/routing/build/cutGraph.js';
import { thumbnailOf } from '../../../../domain/routing/build/thumbnail.js';
import { edgesIn, lineOf } from '../../../../domain/routing/graph.js';
import { loadGraph } from '../../../../domain/routing/graphFile.js';
import { lengthOf } from '../../../../domain/routing/lines.js';
import { buildAddressIndex } from '../../../../domain/search/buildAddressIndex.js';
import { packFeatures, unpackFeatures } from './featureFile.js';
import { readExtract } from './readExtract.js';

// These run in worker threads.

// The best way between two places in a region can lead outside it.
const ROAD_MARGIN_M = 2000;
const ADDRESS_MARGIN_M = 200;

const filesOf = (roads, graph, addresses, bbox) => ({
  files: { roads, addresses: Buffer.from(JSON.stringify(buildAddressIndex(addresses))) },
  edition: graph.edition,
  bbox,
  roadKm:
    Math.round(sumBy(edgesIn(graph, bbox), (edge) => lengthOf(lineOf(graph, edge))) / 100) / 10,
  addressCount: addresses.filter(({ number }) => number).length,
});

function cutRegion(graph, { addresses, rivers }, { id, bbox }) {
  const addressBox = growBbox(bbox, ADDRESS_MARGIN_M);
  const inside = addresses.filter((address) => bboxContains(addressBox, address));
  const roads = cutGraph(graph, growBbox(bbox, ROAD_MARGIN_M));
  return { id, ...filesOf(roads, graph, inside, bbox), sketch: thumbnailOf(graph, rivers, bbox) };
}

/** `progress` is a shared array whose one number rises from 0 to 1. */
export async function buildExtract({ path, regions, progress }) {
  const read = await readExtract(path, (fraction) => (progress[0] = 0.55 * fraction));
  progress[0] = 0.6;
  const roads = buildGraph(
    read,
    randomUUID(),
    regions.map(({ bbox }) => bbox),
  );
  const graph = loadGraph(roads);
  progress[0] = 0.75;
  const whole = filesOf(roads, graph, read.addresses, graph.bbox);
  whole.files.features = packFeatures(read);
  progress[0] = 0.85;
  return { whole, cuts: regions.map((region) => cutRegion(graph, read, region)) };
}

export function cutExtract({ roads, features, regions }) {
  const [graph, read] = [loadGraph(roads), unpackFeatures(features)];
  return regions.map((region) => cutRegion(graph, read, region));
}
