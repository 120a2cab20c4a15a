/**
 * Stores a previewed list on the device as one change, which the server takes whole or not at all:
 * the `items` that are new places, and the `changes` of known ones.
 */
export async function queueList(
  { device, saveList },
  { collection, filename, items, changes = [] },
) {
  const rows = items.map((item) => ({ ...item, id: device.ids.next() })).concat(changes);
  if (rows.length > 0) await saveList(collection, rows, filename);
}
