import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { KINDS } from '../../../domain/collections.js';
import { Problem } from '../../../domain/Problem.js';
import { isoNow } from '../isoNow.js';
import { awaits, isFileFault, isSetAside, patchedBy } from './edits.js';
import { createFileSender, isOutOfStep } from './fileSender.js';
import { isRefusal } from './push.js';

const REORDER_AFTER_MS = 2000;

/** The request that sends a record's file, with the size that the file has on this device. */
export async function uploadOf(files, collection, record) {
  const upload = KINDS[collection].upload(record);
  return { ...upload, sizeBytes: await files.size(upload.filePath) };
}

/**
 * Gives the function that sends the waiting files, and calls its `afterEach` so that their records
 * can follow. `onProgress(id, fraction)` gets no fraction once an upload has ended or paused.
 */
export function createUploader({ api, clock, files, queue, mustWait, onProgress }) {
  const sendFile = createFileSender({ api, files });
  const sentBytes = new Map();
  const faulty = new Map();

  const bytesLeftOf = ({ editId, upload }) => upload.sizeBytes - (sentBytes.get(editId) ?? 0);
  const editsLike = ({ collection, record }) => queue.editsOf(collection, record.id);

  /** The file that is done soonest goes first, but lists of one collection keep their order. */
  function due() {
    const isDue = (edit) =>
      awaits(edit, 'upload') && !faulty.has(edit.editId) && queue.inTurn([edit]).length > 0;
    const waiting = queue.all().filter(isDue);
    return sortBy(
      uniqBy(waiting, (edit) => patchedBy(edit) ?? edit.editId).filter((edit) => !mustWait(edit)),
      bytesLeftOf,
    );
  }

  async function takeReply(edit, { version }) {
    await queue.drop(editsLike(edit).filter(isSetAside));
    const steps = edit.steps.slice(1);
    if (steps.length === 0)
      return queue.acknowledge([edit], () => ({ status: 'applied', version }));
    // A whole record that follows its file was made on the version that the file has brought.
    const baseVersion = edit.changed ? edit.baseVersion : version;
    await queue.amend([edit], () => ({ steps, upload: undefined, baseVersion }));
  }

  /** A new record whose file was replaced before it was sent is made with that later file. */
  function takeRefusal(edit, { code, details }) {
    const { upload } = editsLike(edit).findLast((each) => each.upload) ?? edit;
    const isMended =
      !edit.changed && isFileFault({ code }) && upload.filePath !== edit.upload.filePath;
    return queue.amend([edit], () => (isMended ? { upload } : { rejected: { code, details } }));
  }

  /** Resolves to the server's reply, or to null if the file has made way for a smaller one. */
  async function send(edit, { signal, isOver }) {
    const { editId, record, upload, baseVersion, was } = edit;
    const sizeNow = await files.size(upload.filePath);
    if (sizeNow === null) throw new Problem('file_missing');
    if (sizeNow !== upload.sizeBytes) throw new Problem('file_damaged');

    function noteSent(bytes) {
      sentBytes.set(editId, bytes);
      onProgress(record.id, bytes / upload.sizeBytes);
    }
    noteSent(sentBytes.get(editId) ?? 0);
    const made = { baseVersion, updatedAt: record.updatedAt, replaces: was?.fileId };
    return sendFile(upload, {
      signal,
      queryNow: () => ({ ...made, deviceId: queue.deviceId(), sentAt: isoNow(clock) }),
      onCreated: (id) => queue.amend([edit], () => ({ upload: { ...upload, id } })),
      onProgress: noteSent,
      mustPause: () => isOver() && due()[0]?.editId !== editId,
    });
  }

  /** Resolves to whether the file is settled. */
  async function attempt(edit, round) {
    try {
      const reply = await send(edit, round);
      if (!reply) return false;
      await takeReply(edit, reply);
    } catch (error) {
      if (error.status === 500) {
        faulty.set(edit.editId, error);
        return false;
      }
      if (isOutOfStep(error) || !(isRefusal(error) || isFileFault(error))) throw error;
      await takeRefusal(edit, error);
    } finally {
      onProgress(edit.record.id);
    }
    sentBytes.delete(edit.editId);
    return true;
  }

  return async function uploadFiles(afterEach, signal) {
    faulty.clear();
    for (let edits = due(); edits.length > 0; edits = due()) {
      const end = performance.now() + REORDER_AFTER_MS;
      const isOver = () => performance.now() > end;
      let following;
      for (const waiting of edits) {
        const [edit] = queue.inTurn([waiting]);
        if (!edit || !(await attempt(edit, { signal, isOver }))) break;
        following = afterEach();
        if (isOver()) break;
      }
      // A further file of a record has its turn only after the edits before it have been pushed.
      if (due().length === 0) await following;
    }
    if (faulty.size > 0) throw [...faulty.values()][0];
  };
}
