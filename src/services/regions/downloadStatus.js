import { isCurrent, progressOf } from './packs.js';

function statusOf(region, entry, activeId) {
  if (!entry) return 'none';
  if (entry.problem) return 'failed';
  if (isCurrent(entry.held, region)) return 'ready';
  if (entry.paused) return 'paused';
  return region.id === activeId ? 'downloading' : 'queued';
}

/**
 * Each region's `{ status, held, progress, problem }` by its id. A region that is not ready can
 * still have `held`: its area before a change, which serves until the new one is whole.
 */
export const describeDownloads = (regions, { entries, activeId }) =>
  Object.fromEntries(
    regions.map((region) => [
      region.id,
      {
        ...entries[region.id],
        progress: progressOf(entries[region.id], region),
        status: statusOf(region, entries[region.id], activeId),
      },
    ]),
  );

export const isUnderWay = ({ status }) => status === 'queued' || status === 'downloading';

/** The regions that make a device ready: the required ones, or all while none is marked or chosen. */
export function neededRegions(regions, downloads) {
  const needed = regions.filter(({ id, required }) => required || downloads[id].status !== 'none');
  return needed.length > 0 ? needed : regions;
}
