import { deflateRawSync, inflateRawSync } from 'node:zlib';

/** A long list waits, and passes between threads, in parts that are packed to a fraction of their size. */
export const pack = (json) => deflateRawSync(json, { level: 1 }).toString('latin1');

export const unpack = (packed) => JSON.parse(inflateRawSync(Buffer.from(packed, 'latin1')));
