import { Problem } from '../../../../domain/Problem.js';
import {
  checkMapFile,
  MAX_MAP_FILE_BYTES,
  SIGNATURE_END,
} from '../../../../domain/routing/osm/mapFile.js';
import { findBlob, removeBlob } from '../../models/blobs.js';
import { failUpload, insertUpload, removeUpload, setUploadProgress } from '../../models/mapData.js';
import { readBlob, storeBlob, withBlobFile } from '../blobs.js';
import { changeRecords } from '../records.js';
import { loadExtract } from './loadExtract.js';

/** Stores an admin's file and queues its build. It replaces an upload that is not yet in service. */
export async function acceptUpload(context, actor, source, filename) {
  const { id, orgId, displayName } = actor;
  const blob = await storeBlob(context, orgId, source, { maxBytes: MAX_MAP_FILE_BYTES });
  const { key } = blob;
  try {
    checkMapFile(blob.sizeBytes, await readBlob(context, orgId, blob, { end: SIGNATURE_END }));
  } catch (error) {
    await removeBlob(context.db, orgId, key);
    throw error;
  }
  await changeRecords(context, actor, async ({ db }) => {
    await removeUpload(db, orgId);
    await insertUpload(db, orgId, { key, filename });
    const job = { actor: { id, orgId, displayName }, key, filename };
    await context.jobs.send('load-map-data', job, { db });
  });
}

export async function loadUpload(context, { actor, key, filename }) {
  const { db, log } = context;
  const blob = await findBlob(db, actor.orgId, key);
  if (!blob) return;
  const onProgress = (progress) =>
    setUploadProgress(db, key, progress).catch((error) => log.error('Map data progress', error));
  try {
    await withBlobFile(context, actor.orgId, blob, (path) =>
      loadExtract(context, actor, { path, filename, uploadKey: key, onProgress }),
    );
  } catch (error) {
    if (!(error instanceof Problem && error.code.startsWith('map_file'))) throw error;
    await failUpload(db, key, error.code);
  }
}

export const giveUpUpload = ({ db }, { key }) => failUpload(db, key, 'map_load_failed');
