import { createValues } from '../storage/values.js';
import { queuedFiles, QUEUE_KEYS } from '../sync/queueEntries.js';
import { SECRET_KEYS } from './credentials.js';

const MARK = 'wipe';
const PARKED = 'parked';
const SURVIVES_A_WIPE = ['settings', MARK];

const parkedPath = ({ userId, filePath }) => `${PARKED}/${userId}/${filePath}`;

async function moveIfThere(files, from, to) {
  if ((await files.size(from)) !== null && (await files.size(to)) === null)
    await files.move(from, to);
}

export const removeSecrets = ({ secrets }) =>
  Promise.all(SECRET_KEYS.map((key) => secrets.remove(key)));

/** The order of a wipe that was interrupted, or null. One that cannot be read spares every queue. */
export const unfinishedWipe = async ({ storage }) =>
  (await storage.getItem(MARK)) && createValues({ storage }).get(MARK);

/**
 * Removes all but the device's settings and the unsent work of accounts other than
 * `order.queueOf`. Files that wait in those queues are moved to `parked/`, which no account reads.
 */
export async function wipe({ device, log }, order) {
  const { files, storage } = device;
  // A full disk must not keep the wipe from starting.
  await createValues({ storage })
    .set(MARK, order)
    .catch(() => {});
  const isKept = (key) =>
    SURVIVES_A_WIPE.includes(key) ||
    (key.startsWith(QUEUE_KEYS) && !key.startsWith(`${QUEUE_KEYS}${order.queueOf}/`));
  await log.clear();
  await storage.multiRemove(['log', ...(await storage.getAllKeys()).filter((key) => !isKept(key))]);
  await removeSecrets(device);

  const waiting = await queuedFiles(storage);
  for (const file of waiting) await moveIfThere(files, file.filePath, parkedPath(file));
  const paths = waiting.length ? (await files.list('')).filter((name) => name !== PARKED) : [''];
  for (const path of [`${PARKED}/${order.queueOf}`, ...paths]) await files.remove(path);

  try {
    await device.mapPacks.removeAll();
    await storage.removeItem(MARK);
  } catch (error) {
    log.error('could not remove the map packs', error);
  }
}

/** Removes the unsent work of an account that is not signed in. The queue goes last, as it marks the work. */
export async function removeParked({ files, storage }, userId) {
  await files.remove(`${PARKED}/${userId}`);
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(`${QUEUE_KEYS}${userId}/`)));
}

/** Clears the device for another account, and gives that one back the files it left waiting. */
export async function handOver({ device, log }, userId) {
  const { files, storage } = device;
  await wipe({ device, log }, (await unfinishedWipe(device)) ?? { queueOf: null });
  await storage.removeItem(MARK);
  for (const file of await queuedFiles(storage)) {
    if (file.userId === userId) await moveIfThere(files, parkedPath(file), file.filePath);
  }
}
