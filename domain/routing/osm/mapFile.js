import { Problem } from '../../Problem.js';
import { MB } from '../../units.js';

export const MAX_MAP_FILE_BYTES = 300 * MB;

// An .osm.pbf file opens with a four-byte length and its first block's type.
const SIGNATURE = '\n\tOSMHeader';
export const SIGNATURE_END = 4 + SIGNATURE.length;

/** Refuses a file by its size and its first `SIGNATURE_END` bytes. */
export function checkMapFile(sizeBytes, start) {
  if (sizeBytes > MAX_MAP_FILE_BYTES) {
    const limitMb = MAX_MAP_FILE_BYTES / MB;
    const message = `The file is larger than ${limitMb} MB. Use an extract of a smaller area.`;
    throw new Problem('map_file_too_large', message, { limitMb });
  }
  if (String.fromCharCode(...start.subarray(4, SIGNATURE_END)) !== SIGNATURE) {
    throw new Problem('map_file_type', 'This is not an OpenStreetMap .osm.pbf file.');
  }
}
