import { mergeList } from '../../../domain/lists/mergeList.js';
import { paced } from './paced.js';

/** Stores previewed rows on the device as one change, which the server takes whole or not at all. */
export async function queueList(
  { device, saveList },
  { collection, filename, items, known },
  pace,
) {
  const merging = mergeList(collection, items, known, () => device.ids.next());
  const { added, changed } = await paced(merging, pace);
  const rows = [...added, ...changed];
  if (rows.length > 0) await saveList(collection, rows, filename);
}
