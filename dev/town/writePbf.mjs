import { deflateSync } from 'node:zlib';
import chunk from 'lodash/chunk.js';
import { PbfWriter } from 'pbf';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const ITEMS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

const deltas = (values) => values.map((value, i) => value - (values[i - 1] ?? 0));

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type, content) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function writeNodes(nodes, group, stringId) {
  const units = (axis) => deltas(nodes.map((node) => Math.round(node[axis] * UNITS_PER_DEGREE)));
  const tagIds = ({ tags = {} }) => [...Object.entries(tags).flat().map(stringId), 0];
  group.writeMessage(2, (_, pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map((node) => node.id)));
    pbf.writePackedSVarint(8, units('lat'));
    pbf.writePackedSVarint(9, units('lon'));
    pbf.writePackedVarint(10, nodes.flatMap(tagIds));
  });
}

function writeIdAndTags({ id, tags = {} }, pbf, stringId) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
  pbf.writePackedVarint(3, Object.values(tags).map(stringId));
}

function writeWays(ways, group, stringId) {
  for (const way of ways) {
    group.writeMessage(3, (_, pbf) => {
      writeIdAndTags(way, pbf, stringId);
      pbf.writePackedSVarint(8, deltas(way.refs));
    });
  }
}

function writeRelations(relations, group, stringId) {
  for (const relation of relations) {
    const roles = relation.members.map(({ role = '' }) => stringId(role));
    const types = relation.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    group.writeMessage(4, (_, pbf) => {
      writeIdAndTags(relation, pbf, stringId);
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(relation.members.map(({ ref }) => ref)));
      pbf.writePackedVarint(10, types);
    });
  }
}

function dataBlock(items, writeGroup) {
  // String 0 ends a node's tags, so no text may have it.
  const ids = new Map();
  const stringId = (text) => ids.get(text) ?? ids.set(text, ids.size + 1).size;
  const group = message((pbf) => writeGroup(items, pbf, stringId));
  const strings = message((pbf) => {
    for (const text of ['', ...ids.keys()]) pbf.writeStringField(1, String(text));
  });
  const block = message((pbf) => {
    pbf.writeBytesField(1, strings);
    pbf.writeBytesField(2, group);
  });
  return fileBlock('OSMData', block);
}

/**
 * The bytes of an .osm.pbf file. Nodes are `{ id, lat, lon, tags }`, ways `{ id, refs, tags }` and
 * relations `{ id, members: [{ type, ref, role }], tags }`. `box` is the one that its header names.
 */
export function writePbf({ nodes = [], ways = [], relations = [], box }) {
  const header = message((pbf) => {
    if (box) {
      const sides = [box[0], box[2], box[3], box[1]].map((degrees) => Math.round(degrees * 1e9));
      pbf.writeMessage(1, () => sides.forEach((side, at) => pbf.writeSVarintField(at + 1, side)));
    }
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  const blocks = (items, writeGroup) =>
    chunk(items, ITEMS_PER_BLOCK).map((some) => dataBlock(some, writeGroup));
  return Buffer.concat([
    fileBlock('OSMHeader', header),
    ...blocks(nodes, writeNodes),
    ...blocks(ways, writeWays),
    ...blocks(relations, writeRelations),
  ]);
}
