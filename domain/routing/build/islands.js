import sumBy from 'lodash/sumBy.js';

// Less road than this, joined to nothing else, is a yard behind bollards or a clipped-off stub.
const SMALLEST_NETWORK_M = 3000;
const SMALLEST_SHARE = 0.1;

export const otherEnd = (edge, node) => (edge.from === node ? edge.to : edge.from);

/**
 * The separate road networks, each as its list of nodes, without scraps that no engine can get
 * onto. Gives every node its `edges`.
 */
export function findIslands(edges) {
  for (const edge of edges) {
    // `push` would reserve room for 17 edges at every node.
    for (const node of [edge.from, edge.to]) node.edges = (node.edges ?? []).concat(edge);
  }
  const islands = [];
  for (const { from } of edges) {
    if (from.island) continue;
    const island = { nodes: [from], lengthM: 0 };
    from.island = island;
    for (const node of island.nodes) {
      island.lengthM += sumBy(node.edges, 'lengthM') / 2;
      for (const next of node.edges.map((edge) => otherEnd(edge, node))) {
        if (!next.island) island.nodes.push(Object.assign(next, { island }));
      }
    }
    islands.push(island);
  }
  const leastM = Math.min(SMALLEST_NETWORK_M, SMALLEST_SHARE * sumBy(islands, 'lengthM'));
  return islands.filter(({ lengthM }) => lengthM >= leastM);
}
