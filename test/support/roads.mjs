import { METRES_PER_DEGREE, RADIANS } from '../../domain/geo.js';
import { buildGraph } from '../../domain/routing/build/buildGraph.js';
import { loadGraph } from '../../domain/routing/graphFile.js';
import { createCollector } from '../../domain/routing/osm/collector.js';

const ORIGIN = { lat: 48, lon: 9 };

export const metresFromOrigin = (eastM, southM) => ({
  lat: ORIGIN.lat - southM / METRES_PER_DEGREE,
  lon: ORIGIN.lon + eastM / METRES_PER_DEGREE / Math.cos(ORIGIN.lat * RADIANS),
});

/**
 * OpenStreetMap data from a picture in which each letter is a node. `roads` maps a way's letters to
 * its tags (by default a residential street named by its letters), `tagged` a letter to its tags.
 * A restriction is `[rule or tags, from, ...via, to]`. `at.A` is where A lies.
 */
export function drawRoads(picture, roads, { tagged = {}, restrictions = [], cellM = 50 } = {}) {
  const at = {};
  picture.split('\n').forEach((row, y) => {
    for (const { 0: letter, index } of row.matchAll(/[A-Za-z]/g)) {
      at[letter] = metresFromOrigin(index * cellM, y * cellM);
    }
  });
  const nodeId = (letter) => letter.charCodeAt(0);
  const wayId = (letters) => Object.keys(roads).indexOf(letters) + 1;
  const member = (role) => (letters) =>
    letters.length === 1
      ? { type: 'node', ref: nodeId(letters), role }
      : { type: 'way', ref: wayId(letters), role };
  return {
    at,
    nodes: Object.keys(at).map((letter) => ({
      id: nodeId(letter),
      ...at[letter],
      tags: tagged[letter],
    })),
    ways: Object.entries(roads).map(([letters, tags]) => ({
      id: wayId(letters),
      refs: [...letters].map(nodeId),
      tags: { highway: 'residential', name: letters, ...tags },
    })),
    relations: restrictions.map(([rule, from, ...rest], i) => ({
      id: i + 1,
      tags: { type: 'restriction', ...(typeof rule === 'string' ? { restriction: rule } : rule) },
      members: [
        member('from')(from),
        ...rest.slice(0, -1).map(member('via')),
        member('to')(rest.at(-1)),
      ],
    })),
  };
}

export function collect({ nodes = [], ways = [], relations = [] }) {
  const collector = createCollector();
  for (const [type, items] of Object.entries({ node: nodes, way: ways, relation: relations })) {
    for (const item of items) collector.add({ type, ...item });
  }
  const read = collector.finish();
  return { ...read, addresses: [...read.addresses] };
}

export const graphFileOf = (osm, edition = 'drawn') => buildGraph(collect(osm), edition);

export const graphOf = (osm, edition) => loadGraph(graphFileOf(osm, edition));
