/**
 * What search and the sketches need of an extract, so that a later region is cut without the file.
 * It is a file of parts, each gzipped JSON. The first lists the keys of the tiles, and each further
 * one has a tile's addresses and landmarks. Version 1 was a single gzipped JSON text with them all.
 */
import { gunzipSync, gzipSync } from 'node:zlib';
import { boxOfTile, tileAt } from '../../../../domain/detail/grid.js';
import { bboxesOverlap } from '../../../../domain/geo.js';
import { packParts, readerOf, readParts } from '../../../../domain/library/parts.js';
import { Problem } from '../../../../domain/Problem.js';
import { pointAt, toUnits } from '../../../../domain/routing/graphUnits.js';
import { createAddressTable, rowsBy } from '../../../../domain/search/addressTable.js';

const VERSION = 2;
const GZIP_MARK = 0x1f;
// Tiles about 3 km across.
const LEVEL = 13;

const zip = (value) => gzipSync(JSON.stringify(value), { level: 1 });
const unzip = (bytes) => JSON.parse(gunzipSync(bytes));

const rowOf = ({ street, number, postcode, town, lat, lon }) => [
  street,
  number,
  postcode,
  town,
  toUnits(lon),
  toUnits(lat),
];

function addressOf([street, number, postcode, town, x, y]) {
  const { lat, lon } = pointAt(x, y);
  return { street, number, postcode, town, lat, lon };
}

export function packFeatures({ addresses, landmarks, rivers, footprint }) {
  const [houses, places] = [addresses, landmarks].map((all) =>
    rowsBy(all, (one) => tileAt(one, LEVEL)),
  );
  const keys = [...new Set([...houses.keys(), ...places.keys()])];
  const tileOf = (key) => ({
    rows: (houses.get(key) ?? []).map((row) => rowOf(addresses.at(row))),
    landmarks: (places.get(key) ?? []).map((row) => landmarks[row]),
  });
  const head = { version: VERSION, keys, rivers, footprint };
  return packParts([zip(head), ...keys.map((key) => zip(tileOf(key)))]);
}

/** The features, with at least those addresses and landmarks that lie in `boxes`. */
export async function unpackFeatures(bytes, boxes) {
  const [first, ...parts] = bytes[0] === GZIP_MARK ? [bytes] : await readParts(readerOf(bytes));
  const head = unzip(first);
  const { version, keys, rivers, footprint } = head;
  if (!(version <= VERSION)) throw new Problem('roads_version', 'Load the map data again.');
  const isWanted = (_, nth) => boxes.some((box) => bboxesOverlap(box, boxOfTile(keys[nth])));
  const [addresses, landmarks] = [createAddressTable(), []];
  function take(tile) {
    for (const row of tile.rows) addresses.push(addressOf(row));
    // 1.0 kept no landmarks.
    for (const landmark of tile.landmarks ?? []) landmarks.push(landmark);
  }
  if (version === 1) take(head);
  for (const part of parts.filter(isWanted)) take(unzip(part));
  return { addresses, landmarks, rivers, footprint };
}
