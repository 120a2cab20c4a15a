import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { Problem } from '../../../../domain/Problem.js';
import { checkMapFile, SIGNATURE_END } from '../../../../domain/routing/osm/mapFile.js';

// The format's own limits. The parser's stream checks neither and throws where nobody can catch
// it, so the file is split into blocks here and only their content goes to the parser.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = new Set(['OsmSchema-V0.6', 'DenseNodes']);

const damaged = () =>
  new Problem('map_file_damaged', 'The file is damaged or cut short. Download it again.');
const unsupported = () =>
  new Problem(
    'map_file_unsupported',
    'The file holds edit history or is not compressed with zlib. Use an ordinary extract.',
  );

function readBlobHeader(field, header, pbf) {
  if (field === 1) header.type = pbf.readString();
  if (field === 3) header.size = pbf.readVarint();
}

function readBlob(field, blob, pbf) {
  if (field === 1) blob.data = pbf.readBytes();
  if (field === 3) blob.data = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
  if (field >= 4 && field <= 7) throw unsupported();
}

const NANODEGREES = 1e9;
// The header gives left, right, top and bottom as its fields 1 to 4.
const SIDE_OF_FIELD = { 1: 0, 2: 2, 3: 3, 4: 1 };

function readSide(field, box, pbf) {
  if (field in SIDE_OF_FIELD) box[SIDE_OF_FIELD[field]] = pbf.readSVarint() / NANODEGREES;
}

function readFileHeader(field, facts, pbf) {
  if (field === 1) facts.box = pbf.readMessage(readSide, []);
  if (field === 4 && !KNOWN_FEATURES.has(pbf.readString())) throw unsupported();
}

/** Yields `{ items, fraction }` for each block of an .osm.pbf file, and its `box` if it names one. */
export async function* pbfBlocks(path) {
  const file = await open(path);
  const options = new OSMTransform();
  const facts = {};
  let position = 0;

  async function take(length, most) {
    if (!(length > 0 && length <= most)) throw damaged();
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
    if (bytesRead < length) throw damaged();
    position += length;
    return buffer;
  }

  try {
    const { size } = await file.stat();
    const { buffer } = await file.read({ buffer: Buffer.alloc(SIGNATURE_END), position: 0 });
    checkMapFile(size, buffer);
    while (position < size) {
      const headerBytes = await take((await take(4, 4)).readUInt32BE(), MAX_HEADER_BYTES);
      const header = new PbfReader(headerBytes).readFields(readBlobHeader, {});
      const blobBytes = await take(header.size, MAX_BLOCK_BYTES);
      const { data } = new PbfReader(blobBytes).readFields(readBlob, {});
      if (!data) throw damaged();
      if (header.type === 'OSMHeader') new PbfReader(data).readFields(readFileHeader, facts);
      else if (header.type !== 'OSMData') throw damaged();
      else yield { ...facts, items: parse(data, options), fraction: position / size };
    }
  } catch (error) {
    throw error instanceof Problem ? error : damaged();
  } finally {
    await file.close();
  }
}
