import path from 'node:path';

export const inRepo = (...parts) => path.resolve(import.meta.dirname, '../..', ...parts);
