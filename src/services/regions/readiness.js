import sumBy from 'lodash/sumBy.js';
import { isUnderWay, neededRegions } from './downloadStatus.js';

/** The maps' `{ total, present, missingBytes, busy, problem }`, as documents and roads give theirs. */
export function mapReadiness({ list, downloads }, estimate) {
  const needed = neededRegions(list, downloads).map((region) => ({
    region,
    ...downloads[region.id],
  }));
  const missing = needed.filter(({ status }) => status !== 'ready');
  const shareDone = ({ progress }) => (progress?.night ? 1 : (progress?.fraction ?? 0));
  const missingBytes = sumBy(missing, (one) => estimate(one.region).likely * (1 - shareDone(one)));
  return {
    total: needed.length,
    present: needed.length - missing.length,
    missingBytes,
    fraction: 1 - missingBytes / sumBy(needed, ({ region }) => estimate(region).likely),
    busy: missing.length > 0 && missing.every(isUnderWay),
    problem: missing.find(({ problem }) => problem)?.problem.code,
  };
}

/** Sums a part's readiness up as `none`, `ready`, `loading`, `failed` or `missing`. */
export function stateOf({ total, present, busy, problem }, online) {
  if (total === 0) return 'none';
  if (present >= total) return 'ready';
  if (!online) return 'missing';
  if (busy) return 'loading';
  return problem ? 'failed' : 'missing';
}
