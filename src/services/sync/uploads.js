import { Problem } from '../../../domain/Problem.js';
import { isUnsent } from './edits.js';
import { isRefusal } from './push.js';
import { LISTS } from './queue.js';

async function upload({ api, device, queue, onUpload }, edit) {
  const { filePath, route, query, sizeBytes } = edit.upload;
  const { id } = edit.record;
  const sizeNow = await device.files.size(filePath);
  if (sizeNow === null) throw new Problem('file_missing');
  if (sizeNow !== sizeBytes) throw new Problem('file_damaged');
  onUpload(id, 0);
  const onProgress = (sentBytes) => onUpload(id, sentBytes / sizeBytes);
  const expects = edit.collection === LISTS ? 'imported' : 'version';
  const { version } = await api.upload(route, filePath, { query, onProgress, expects });
  const receipt = { status: 'applied', version };

  await queue.idle();
  const latest = queue.get(edit.collection, id);
  if (latest?.upload?.filePath !== filePath) return;
  if (!latest.upload.thenPush) return queue.acknowledge([latest], () => receipt);
  await queue.amend([latest], () => ({ upload: undefined, baseVersion: version }));
}

/** Sends the waiting files one by one, and calls `afterEach` so that their records can follow. */
export async function uploadFiles(context, afterEach) {
  const { queue, onUpload } = context;
  let fault;
  for (const waiting of queue.all().filter((edit) => edit.upload && isUnsent(edit))) {
    const [edit] = queue.stillQueued([waiting]);
    if (!edit) continue;
    try {
      await upload(context, edit);
      afterEach();
    } catch (error) {
      if (isRefusal(error) || ['file_missing', 'file_damaged'].includes(error.code)) {
        await queue.amend([edit], () => ({
          rejected: { code: error.code, details: error.details },
        }));
        afterEach();
      } else if (error.status === 500) {
        fault = error;
      } else {
        throw error;
      }
    } finally {
      onUpload(edit.record.id, undefined);
    }
  }
  if (fault) throw fault;
}
