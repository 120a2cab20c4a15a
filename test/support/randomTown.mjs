import fc from 'fast-check';
import range from 'lodash/range.js';
import { metresFromOrigin } from './roads.mjs';

const SIDE = 4;
const BLOCK_M = 120;
const NODES = range(SIDE * SIDE);
const PAIRS = NODES.flatMap((node) => [
  ...(node % SIDE < SIDE - 1 ? [[node, node + 1]] : []),
  ...(node + SIDE < NODES.length ? [[node, node + SIDE]] : []),
]);

const exactly = ({ length }, item) => fc.array(item, { minLength: length, maxLength: length });
const sometimes = (oneIn, ...values) => fc.nat(oneIn * values.length - 1).map((i) => values[i]);

const junction = fc.record({
  eastM: fc.nat(60),
  southM: fc.nat(60),
  tags: sometimes(6, { barrier: 'gate' }, { barrier: 'bollard' }, { maxheight: '3' }),
});
const street = fc.record({
  highway: fc.constantFrom(
    'primary',
    'tertiary',
    'residential',
    'residential',
    'service',
    'track',
    'path',
  ),
  oneway: sometimes(4, 'yes', '-1'),
  maxheight: sometimes(15, '3'),
  maxweight: sometimes(15, '7.5'),
});
const sign = fc.record({
  only: sometimes(4, true),
  start: fc.constantFrom(...NODES),
  turns: fc.array(fc.nat(11), { minLength: 2, maxLength: 4 }),
});

const wayBetween = (a, b) =>
  PAIRS.findIndex((pair) => a !== b && pair.includes(a) && pair.includes(b));

function walkOf({ start, turns }) {
  const walk = [start];
  for (const turn of turns) {
    const onward = NODES.filter(
      (node) => wayBetween(walk.at(-1), node) >= 0 && !walk.includes(node),
    );
    if (onward.length > 0) walk.push(onward[turn % onward.length]);
  }
  return walk;
}

function relationOf({ only, walk }, id) {
  const ways = walk
    .slice(1)
    .map((node, i) => ({ type: 'way', ref: wayBetween(walk[i], node), role: 'via' }));
  const via = ways.length === 2 ? [{ type: 'node', ref: walk[1], role: 'via' }] : ways.slice(1, -1);
  return {
    id,
    tags: { type: 'restriction', restriction: only ? 'only_straight_on' : 'no_left_turn' },
    members: [{ ...ways[0], role: 'from' }, ...via, { ...ways.at(-1), role: 'to' }],
  };
}

/** A small grid whose streets are named "from-to". Each of its `rules` bans or prescribes a `walk`. */
export const randomTown = fc
  .noBias(fc.tuple(exactly(NODES, junction), exactly(PAIRS, street), exactly({ length: 25 }, sign)))
  .map(([junctions, streets, signs]) => {
    const rules = signs.map((one) => ({ only: one.only, walk: walkOf(one) }));
    const nodes = junctions.map(({ eastM, southM, tags }, id) => ({
      id,
      tags,
      ...metresFromOrigin((id % SIDE) * BLOCK_M + eastM, Math.floor(id / SIDE) * BLOCK_M + southM),
    }));
    const ways = streets.map((tags, id) => ({
      id,
      refs: PAIRS[id],
      tags: {
        ...tags,
        name: (tags.oneway === '-1' ? PAIRS[id].toReversed() : PAIRS[id]).join('-'),
      },
    }));
    return { osm: { nodes, ways, relations: rules.map(relationOf) }, rules };
  });

export const somewhere = fc
  .noBias(fc.tuple(fc.nat(SIDE * BLOCK_M), fc.nat(SIDE * BLOCK_M)))
  .map(([eastM, southM]) => metresFromOrigin(eastM - 30, southM - 30));
