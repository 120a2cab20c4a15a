import noop from 'lodash/noop.js';
import { TUS } from '../../../domain/tus.js';
import { createPortions } from './portions.js';

const PART_BYTES = { least: 4000, first: 64_000, most: 2_000_000 };
// The server opens a document, or imports a list, before it answers.
const VERDICT_MS = 90_000;
// After this long it says that it is still at work, so that no proxy or timer cuts the request.
const WAIT_S = 25;
const VERSION = { 'Tus-Resumable': TUS.version };

/** A reply was lost or the server has forgotten the upload. Asking where it stands mends both. */
export const isOutOfStep = ({ code }) => ['wrong_offset', 'upload_not_found'].includes(code);

function unlessInProgress(error) {
  if (error.code !== 'in_progress') throw error;
}

/** Frees an upload's room on the server, which would otherwise do so after a week. */
export const dropUpload = (api, id, signal) =>
  api.delete(`${TUS.route}/${id}`, { signal, headers: VERSION }).catch(noop);

/**
 * Gives `send(upload, hooks)`, which posts a file to its route and resolves to the reply. A file
 * that needs more than a few seconds of the link goes ahead in parts, by the tus protocol.
 *
 * `onCreated(id)` must keep the id as `upload.id`, for the next call to resume. If `mustPause()`
 * holds after a part, the call resolves to null.
 */
export function createFileSender({ api, files }) {
  const portions = createPortions(PART_BYTES);

  async function open({ id, sizeBytes }, { signal, onCreated }) {
    const options = { signal, expects: 'offset', headers: VERSION };
    try {
      if (id) return await api.get(`${TUS.route}/${id}`, options);
    } catch (error) {
      if (!isOutOfStep(error)) throw error;
    }
    const headers = { ...VERSION, 'Upload-Length': String(sizeBytes) };
    const created = await api.post(TUS.route, undefined, { ...options, headers });
    await onCreated(created.id);
    return created;
  }

  async function sendPart(id, filePath, offset, signal) {
    const bytes = await files.read(filePath, { offset, length: portions.next() });
    const headers = { ...VERSION, 'Content-Type': TUS.partType, 'Upload-Offset': String(offset) };
    const sendMs = portions.patienceFor(bytes.length);
    await portions.measure((onMoved) => {
      onMoved(bytes.length);
      return api.patch(`${TUS.route}/${id}`, bytes, { signal, headers, sendMs });
    });
    return bytes.length;
  }

  return async function send(upload, hooks) {
    const { filePath, route, expects, sizeBytes } = upload;
    const { signal, queryNow, onProgress, mustPause } = hooks;
    const post = (bytes, id) =>
      api.post(route, bytes, {
        query: { ...upload.query, ...queryNow(), upload: id, wait: id && WAIT_S },
        signal,
        expects,
        timeoutMs: VERDICT_MS,
      });
    if (!upload.id && sizeBytes <= Math.min(PART_BYTES.first, portions.next())) {
      const bytes = await files.read(filePath);
      return portions.measure(() => post(bytes));
    }

    const { id, offset: start } = await open(upload, hooks);
    for (let offset = start; offset < sizeBytes;) {
      onProgress(offset);
      if (offset > start && mustPause()) return null;
      offset += await sendPart(id, filePath, offset, signal);
    }
    onProgress(sizeBytes);
    // It stays on the server until the verdict is here, since that reply may be lost too.
    let reply;
    while ((reply = await post(undefined, id).catch(unlessInProgress)) === undefined) {
      if (mustPause()) return null;
    }
    dropUpload(api, id, signal);
    return reply;
  };
}
