import { judgeFile, MIME, unsupported } from '../library/fileTypes.js';

/** Refuses a file that is too large, or is neither CSV nor GeoJSON. */
export function judgeListFile(file) {
  if (![MIME.csv, MIME.geojson].includes(judgeFile(file))) throw unsupported();
}
