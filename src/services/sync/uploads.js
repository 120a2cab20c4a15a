import { KINDS } from '../../../domain/collections.js';
import { Problem } from '../../../domain/Problem.js';
import { awaits } from './edits.js';
import { isRefusal } from './push.js';

/** The request that sends a record's file, with the size that the file has on this device. */
export async function uploadOf(files, collection, record) {
  const upload = KINDS[collection].upload(record);
  return { ...upload, sizeBytes: await files.size(upload.filePath) };
}

/**
 * Gives the function that sends the waiting files one by one, and calls its `afterEach` so that
 * their records can follow. `onProgress(id, fraction)` gets no fraction once an upload has ended.
 */
export function createUploader({ api, files, queue, onProgress }) {
  async function send(edit) {
    const { id } = edit.record;
    const { filePath, route, query, expects, sizeBytes } = edit.upload;
    const sizeNow = await files.size(filePath);
    if (sizeNow === null) throw new Problem('file_missing');
    if (sizeNow !== sizeBytes) throw new Problem('file_damaged');
    onProgress(id, 0);
    const { version } = await api.upload(route, filePath, {
      query,
      expects,
      onProgress: (sentBytes) => onProgress(id, sentBytes / sizeBytes),
    });

    const steps = edit.steps.slice(1);
    if (steps.length === 0)
      return queue.acknowledge([edit], () => ({ status: 'applied', version }));
    // A whole record that follows its file was made on the version that the file has brought.
    const baseVersion = edit.changed ? edit.baseVersion : version;
    await queue.amend([edit], () => ({ steps, upload: undefined, baseVersion }));
  }

  return async function uploadFiles(afterEach) {
    let fault;
    for (const waiting of queue.all().filter((edit) => awaits(edit, 'upload'))) {
      const [edit] = queue.inTurn([waiting]);
      if (!edit) continue;
      try {
        await send(edit);
        afterEach();
      } catch (error) {
        const { code, details, status } = error;
        if (isRefusal(error) || ['file_missing', 'file_damaged'].includes(code)) {
          await queue.amend([edit], () => ({ rejected: { code, details } }));
          afterEach();
        } else if (status === 500) {
          fault = error;
        } else {
          throw error;
        }
      } finally {
        onProgress(edit.record.id);
      }
    }
    if (fault) throw fault;
  };
}
