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
    if (problem) return 'failed';
    if (item.unavailable && !next) return 'unavailable';
    if (item.offered) return 'none';
    if (!next) return 'ready';
    if (item.paused) return 'paused';
    return run ? 'downloading' : 'queued';
  }

  const progress = next?.progress ?? run?.progress;
  return { id: item.id, status: status(), stock, problem, progress, ...index.bytesOf(item) };
}

const isUnderWay = ({ status }) => status === 'queued' || status === 'downloading';

/** Sums up one kind's described items. `problem` is the code of the `error` that matters most. */
export function readinessOf(described, { scanned, online }) {
  const items = described.filter(({ stock }) => !stock.item.optional);
  const unready = items.filter(({ status }) => status !== 'ready');
  const lacking = unready.filter(({ status }) => status !== 'unavailable');
  const errors = lacking.flatMap(({ problem }) => problem ?? []);
  const error = errors.find(({ code }) => code === 'storage_full') ?? errors[0];
  const missingBytes = sumBy(lacking, 'missingBytes');
  const busy = !scanned || (online && lacking.length > 0 && lacking.every(isUnderWay));

  function state() {
    if (unready.length === 0) return items.length > 0 ? 'ready' : 'none';
    if (lacking.length === 0) return 'unavailable';
    if (busy) return 'loading';
    return online && error ? 'failed' : 'missing';
  }

  return {
    state: state(),
    total: items.length,
    present: items.length - unready.length,
    missingBytes,
    fraction: 1 - missingBytes / sumBy(items, 'totalBytes'),
    busy,
    error,
    problem: error && (error.code ?? 'unknown'),
  };
}
