import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { readerOf } from '../../../domain/library/parts.js';
import { readVocabulary } from '../../../domain/library/textFile.js';
import { createIndexBuilder, packIndex, readIndex } from '../../../domain/library/wordIndex.js';
import { SPELLING } from '../../../domain/library/words.js';
import { refuseIfAborted } from '../lifetime.js';
import { extensionOf } from '../offline/fileIndex.js';
import { createPacer } from '../pacing.js';

const FOLDER = 'library-index';
const SEGMENT_TEXT_BYTES = 20_000_000;
const MOST_SMALL_SEGMENTS = 6;
const BATCH = { files: 16, bytes: 1_000_000 };

/** Small files are read side by side, so that the disk is waited for once and not for each. */
function takeBatch(waiting, sizeOf) {
  const batch = [];
  while (waiting.length > 0 && batch.length < BATCH.files && sumBy(batch, sizeOf) < BATCH.bytes) {
    batch.push(waiting.pop());
  }
  return batch;
}

/**
 * The word index over the documents' text files, whose paths are its keys. It is kept in segments,
 * so that a new document costs the time of its own pages and not of the whole library. A
 * segment of an older spelling serves until it has been built again.
 */
export function createTextIndex({ device, signal, log }, { sizeOf, onDamaged, onChange }) {
  const { files } = device;
  const pathOf = async (bytes, spelling = SPELLING) =>
    `${FOLDER}/${await device.digest(bytes)}.${spelling}`;
  let segments;

  async function load() {
    const found = [];
    for (const name of await files.list(FOLDER)) {
      const path = `${FOLDER}/${name}`;
      const bytes = await files.read(path);
      const spelling = Math.min(SPELLING, extensionOf(path));
      if (path === (await pathOf(bytes, spelling)))
        found.push({ path, outdated: spelling < SPELLING, ...(await readIndex(bytes)) });
      else await files.remove(path);
    }
    return found;
  }

  /** Takes paths off `waiting` until the segment is full. */
  async function buildSegment(waiting) {
    const builder = createIndexBuilder();
    const pace = createPacer();
    const pause = () => pace().then(() => refuseIfAborted(signal));
    for (let bytes = 0; waiting.length > 0 && bytes < SEGMENT_TEXT_BYTES;) {
      const batch = takeBatch(waiting, sizeOf);
      const reads = await Promise.allSettled(batch.map((key) => files.read(key)));
      for (const [i, { value: file, reason }] of reads.entries()) {
        try {
          if (!file) throw reason;
          builder.add(batch[i], await readVocabulary(readerOf(file), pause));
          bytes += file.length;
        } catch {
          refuseIfAborted(signal);
          await onDamaged(batch[i]);
        }
        await pause();
      }
    }
    const index = builder.finish();
    const bytes = packIndex(index);
    const path = await pathOf(bytes);
    // On a full disk the segment still serves from memory.
    await files.write(path, bytes).catch((error) => log.error('word index not stored', error));
    return { path, ...index };
  }

  function outworn(wanted) {
    const liveKeys = ({ keys }) => keys.filter((key) => wanted.has(key));
    const bytesOf = memoize((segment) => sumBy(liveKeys(segment), sizeOf));
    const small = sortBy(segments, bytesOf).filter(
      (each) => bytesOf(each) < SEGMENT_TEXT_BYTES / 3,
    );
    const merged = small.length > MOST_SMALL_SEGMENTS ? small : [];
    // One that outweighs all smaller ones stays, or every few arrivals would read all texts again.
    while (merged.length > 2 && 2 * bytesOf(merged.at(-1)) > sumBy(merged, bytesOf)) merged.pop();
    return segments.filter(
      (each) =>
        each.outdated || liveKeys(each).length <= each.keys.length / 2 || merged.includes(each),
    );
  }

  /** Brings the index in line with the text files at `paths`. Runs must not overlap. */
  return async function update(paths) {
    if (!segments) onChange((segments = await load()));
    const replaced = outworn(new Set(paths));
    const kept = segments.filter((segment) => !replaced.includes(segment));
    const indexed = new Set(kept.flatMap(({ keys }) => keys));
    for (const waiting = paths.filter((path) => !indexed.has(path)); waiting.length > 0;) {
      kept.push(await buildSegment(waiting));
      onChange((segments = [...replaced, ...kept]));
    }
    if (replaced.length > 0) onChange((segments = kept));
    for (const { path } of replaced) {
      if (!kept.some((segment) => segment.path === path)) await files.remove(path);
    }
  };
}
