/** A PDF's own syntax, read by ranges as Latin-1 text, so that a large file is never held whole. */
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

const WINDOW = { bytes: 16_384, overlap: 256 };
const STREAM = /(?<=>>\s*)stream\s/;
const STREAM_END = 'endstream';
const HOLDS_OBJECTS = /\/Type\s*\/(ObjStm|XRef)\b/;
const DIRECT_LENGTH = /\/Length\s+(\d+)\s*[/>]/;

/** Runs `work({ size, textOf, search })`. `search(pattern, from)` gives the size if nothing matches. */
export async function withText(path, work) {
  const file = openSync(path);
  const { size } = fstatSync(file);

  function textOf(from, to) {
    const bytes = Buffer.allocUnsafe(Math.max(0, Math.min(to, size) - from));
    return bytes.toString('latin1', 0, readSync(file, bytes, 0, bytes.length, from));
  }

  function search(pattern, from) {
    for (let at = from; at < size; at += WINDOW.bytes - WINDOW.overlap) {
      const found = textOf(at, at + WINDOW.bytes).search(pattern);
      if (found >= 0) return at + found;
    }
    return size;
  }

  try {
    return await work({ size, textOf, search });
  } finally {
    closeSync(file);
  }
}

/** The stated length counts if it is right, since an attached PDF has stream ends of its own. */
function endOfStream({ textOf, search }, dictionary, start) {
  const stated = start + 'stream\n'.length + Number(DIRECT_LENGTH.exec(dictionary)?.[1] ?? 0);
  const isRight = textOf(stated, stated + STREAM_END.length + 4).includes(STREAM_END);
  return search(STREAM_END, isRight ? stated : start) + STREAM_END.length;
}

/** The file's objects without the contents of its pictures, fonts and pages, which make up its size. */
export function withoutContents(text) {
  const { size, textOf, search } = text;
  const kept = [];
  for (let at = 0; at < size;) {
    const start = search(STREAM, at);
    const before = textOf(at, start);
    const dictionary = before.split('endobj').at(-1);
    at = endOfStream(text, dictionary, start);
    kept.push(before, HOLDS_OBJECTS.test(dictionary) ? textOf(start, at) : '');
  }
  return Buffer.from(kept.join(''), 'latin1');
}
