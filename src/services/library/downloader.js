import orderBy from 'lodash/orderBy.js';
import { Problem } from '../../../domain/Problem.js';
import { MB } from '../../../domain/units.js';
import { untilAborted } from '../lifetime.js';
import { createRetryTimer } from '../sync/retryTimer.js';

const AT_ONCE = 3;

/** Documents never take the last of the storage, which the situation's drawings may need. */
const RESERVE_BYTES = 20 * MB;

/** Fetches whatever the inventory lacks. `onChange` hears of each step. */
export function createDownloader(services, inventory, onChange) {
  const { device, records, connection, transfers, signal, log } = services;
  const progress = new Map();
  const failures = new Map();
  const retry = createRetryTimer(fetchMissing);
  let waiting = [];
  untilAborted(signal, retry.clear);

  const fetchable = (document) => inventory.copyOf(document).missing.filter(({ blob }) => blob);

  /** A begun download did fit, and has taken part of its room already. */
  const fits = async (path, blob) =>
    (await device.files.freeBytes()) >=
    RESERVE_BYTES + (inventory.begun.has(path) ? 0 : blob.sizeBytes);

  async function fetchPieces(document) {
    for (const { path, route, blob } of fetchable(document)) {
      if (!(await fits(path, blob))) throw new Problem('storage_full');
      const onProgress = (bytes) => {
        if (blob === document.file) progress.set(document.id, bytes / blob.sizeBytes);
        onChange();
      };
      inventory.begin(path);
      await transfers.download({ path, route, blob, onProgress });
      inventory.note(path, blob.sizeBytes);
    }
  }

  async function fetchNow(id) {
    const document = records.actions.find('documents', id);
    if (!document || document.deleted || progress.has(id) || !fetchable(document).length) return;
    progress.set(id, 0);
    onChange();
    try {
      await fetchPieces(document);
      failures.delete(id);
      // The server may have read more of it meanwhile.
      waiting.push(id);
    } catch (error) {
      if (signal.aborted) return;
      if (!failures.has(id)) log.error('document download failed', error);
      failures.set(id, error.code ?? 'unknown');
    }
    progress.delete(id);
    onChange();
    fetchNext();
  }

  function fetchNext() {
    while (waiting.length > 0 && progress.size < AT_ONCE && connection.getState().online) {
      fetchNow(waiting.pop());
    }
    if (progress.size > 0 || signal.aborted) return;
    if (failures.size > 0 && connection.getState().online) retry.failed();
    else retry.clear();
  }

  /** Plans of objects come first, and small files before large ones. */
  function fetchMissing() {
    const { documents, objects } = records.getState();
    const lacking = documents.filter((document) => fetchable(document).length > 0);
    const plans = new Set(
      lacking.length > 1 ? objects.flatMap((object) => object.documentIds) : [],
    );
    const ranks = [({ id }) => plans.has(id), 'sizeBytes'];
    waiting = orderBy(lacking, ranks, ['asc', 'desc']).map(({ id }) => id);
    const ids = new Set(waiting);
    for (const id of failures.keys()) if (!ids.has(id)) failures.delete(id);
    fetchNext();
  }

  return { progress, failures, fetchNow, fetchMissing };
}
