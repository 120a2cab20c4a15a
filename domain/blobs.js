/** Files are downloaded and checked in pieces of this size. */
export const CHUNK_BYTES = 4 * 1024 * 1024;
