import sumBy from 'lodash/sumBy.js';
import { problemOf } from './rules.js';

/** How an item stands. `run` is its download while that runs. */
export function describeItem(item, index, run, scanError) {
  const stock = index.stockOf(item);
  const next = stock.missing[0] && index.get(stock.missing[0].path);
  const problem = item.offered
    ? undefined
    : (scanError ?? item.problem ?? (next && problemOf(next)));

  function status() {
    if (item.offered) return 'none';
    if (problem) return 'failed';
    if (!next) return 'ready';
    if (item.paused) return 'paused';
    return run ? 'downloading' : 'queued';
  }

  const progress = next?.progress ?? run?.progress;
  return { id: item.id, status: status(), stock, problem, progress, ...index.bytesOf(item) };
}

const isUnderWay = ({ status }) => status === 'queued' || status === 'downloading';

/** Sums up one kind's described items. */
export function readinessOf(items, { scanned, online }) {
  const lacking = items.filter(({ status }) => status !== 'ready');
  const codes = lacking.flatMap(({ problem }) => (problem ? (problem.code ?? 'unknown') : []));
  const missingBytes = sumBy(lacking, 'missingBytes');
  const busy = !scanned || (online && lacking.length > 0 && lacking.every(isUnderWay));

  function state() {
    if (lacking.length === 0) return items.length > 0 ? 'ready' : 'none';
    if (busy) return 'loading';
    return online && codes.length > 0 ? 'failed' : 'missing';
  }

  return {
    state: state(),
    total: items.length,
    present: items.length - lacking.length,
    missingBytes,
    fraction: 1 - missingBytes / sumBy(items, 'totalBytes'),
    busy,
    problem: codes.includes('storage_full') ? 'storage_full' : codes[0],
  };
}
