/** Files are stored, checked and downloaded in pieces of this size. */
export const CHUNK_BYTES = 4 * 1024 * 1024;
