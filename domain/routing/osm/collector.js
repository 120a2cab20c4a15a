import memoize from 'lodash/memoize.js';
import { pointAt, toUnits } from '../graphUnits.js';
import { createAddressCollector } from './addresses.js';
import { barrierOf } from './barriers.js';
import { createPairTable } from './pairTable.js';
import { restrictionOf } from './restrictions.js';
import { roadOf } from './roads.js';

const RIVERS = new Set(['river', 'canal']);

/**
 * Keeps what routing and search need of OpenStreetMap's nodes, ways and relations, which `add`
 * takes in any order. In the result, `locate(nodeId)` is undefined for a node that was clipped off.
 */
export function createCollector() {
  const nodes = createPairTable(Int32Array);
  const addresses = createAddressCollector();
  const roads = new Map();
  // Equal kinds of road or gate become one object, which a graph then stores once.
  const shared = memoize((value) => value, JSON.stringify);
  const barriers = new Map();
  const restrictions = [];
  const rivers = [];

  function addNode({ id, lat, lon, tags }) {
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return;
    nodes.add(id, toUnits(lon), toUnits(lat));
    if (!tags) return;
    const barrier = barrierOf(tags);
    if (barrier) barriers.set(id, shared(barrier));
    addresses.addNode(id, lat, lon, tags);
  }

  function addWay(way) {
    addresses.addWay(way);
    if (RIVERS.has(way.tags?.waterway)) rivers.push(way.refs);
    const road = way.tags && roadOf(way.tags);
    if (!road) return;
    const refs = road.reversed ? [...way.refs].reverse() : way.refs;
    roads.set(way.id, { wayId: way.id, refs, name: road.name, kind: shared(road.kind) });
  }

  function addRelation(relation) {
    const restriction = restrictionOf(relation);
    if (restriction) restrictions.push(restriction);
    addresses.addRelation(relation);
  }

  function locate(nodeId) {
    const found = nodes.get(nodeId);
    return found && pointAt(found[0], found[1]);
  }

  return {
    add(item) {
      if (item.type === 'node') addNode(item);
      else if (item.type === 'way') addWay(item);
      else if (item.tags) addRelation(item);
    },
    finish: () => ({
      roads: [...roads.values()],
      barriers,
      restrictions,
      locate,
      rivers: rivers.map((refs) => refs.map(locate).filter(Boolean)),
      addresses: addresses.finish(locate),
    }),
  };
}
