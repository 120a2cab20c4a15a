import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import { createDetailCollector } from '../../detail/build/collector.js';
import { createLandmarkCollector } from '../../search/osm/landmarks.js';
import { createAddressCollector } from './addresses.js';
import { linesThrough } from './areas.js';
import { barrierOf } from './barriers.js';
import { createBoundaryCollector } from './boundaries.js';
import { createNodeTable } from './nodeTable.js';
import { restrictionOf } from './restrictions.js';
import { roadOf } from './roads.js';
import { createWayTable } from './wayTable.js';

const RIVERS = new Set(['river', 'canal']);

/**
 * What is gathered beside the roads, by its name in the result. Each makes an object with any of
 * `addNode(id, lat, lon, tags)`, `addWay(way)` and `addRelation(relation)`, and with
 * `finish(locate, refsOf, before)`. Only a way can come without tags. `refsOf(wayId)` gives a way's
 * nodes, and `before` has the results of those listed above.
 */
const COLLECTORS = {
  addresses: createAddressCollector,
  landmarks: createLandmarkCollector,
  boundaries: createBoundaryCollector,
  shapes: createDetailCollector,
};

/**
 * Keeps what routing and search need of OpenStreetMap's nodes, ways and relations, which `add`
 * takes in any order. In the result, `locate(nodeId)` is undefined for a node that was clipped off.
 */
export function createCollector() {
  const nodes = createNodeTable();
  const { locate } = nodes;
  const ways = createWayTable();
  const collectors = mapValues(COLLECTORS, (create) => create());
  const listeners = Object.values(collectors);
  const roads = new Map();
  // Equal kinds of road or gate become one object, which a graph then stores once.
  const shared = memoize((value) => value, JSON.stringify);
  const barriers = new Map();
  const restrictions = [];
  const rivers = [];
  const coast = [];

  function addNode({ id, lat, lon, tags }) {
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return;
    nodes.add(id, lat, lon);
    if (!tags) return;
    const barrier = barrierOf(tags);
    if (barrier) barriers.set(id, shared(barrier));
    for (const listener of listeners) listener.addNode?.(id, lat, lon, tags);
  }

  function addWay(way) {
    ways.add(way);
    for (const listener of listeners) listener.addWay?.(way);
    if (RIVERS.has(way.tags?.waterway)) rivers.push(way.refs);
    if (way.tags?.natural === 'coastline') coast.push(way.refs);
    const road = way.tags && roadOf(way.tags);
    if (!road) return;
    const refs = road.reversed ? [...way.refs].reverse() : way.refs;
    roads.set(way.id, { wayId: way.id, refs, name: road.name, kind: shared(road.kind) });
  }

  function addRelation(relation) {
    const restriction = restrictionOf(relation);
    if (restriction) restrictions.push(restriction);
    for (const listener of listeners) listener.addRelation?.(relation);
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
      coast: coast.flatMap((refs) => linesThrough(refs, locate)),
      ...Object.entries(collectors).reduce(
        (before, [name, { finish }]) => ({
          ...before,
          [name]: finish(locate, ways.refsOf, before),
        }),
        {},
      ),
    }),
  };
}
