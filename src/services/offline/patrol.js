import pickBy from 'lodash/pickBy.js';
import { untilAborted } from '../lifetime.js';
import { coalesce, pause } from '../pacing.js';

const FIRST_ROUND_MS = 30_000;
const ROUND_EVERY_MS = 15 * 60_000;
const TRUSTED_MS = 24 * 60 * 60_000;
const REST_MS = 50;
const NOTE_EVERY = 200;

/**
 * Looks for damage that keeps a file's size, one file at a time. It checks each file daily, and also
 * in the first run after the one that fetched it, which a flat battery may have ended before the
 * file reached the disk. It waits for a connection, since a damaged plan may be better than none.
 *
 * Returns `watch({ kept, check })`. `kept()` lists a kind's whole files as `{ path, fetchedAt }`,
 * with the time only for those of this run, and `check(path)` resolves to whether one was sound.
 */
export function createPatrol({ vault, clock, isOnline, onOnlineChange, log, signal }) {
  const watched = [];
  const mayGoOn = () => isOnline() && !signal.aborted;
  let timer;

  async function checkDue() {
    const all = watched.flatMap(({ kept, check }) => kept().map((file) => ({ ...file, check })));
    const paths = new Set(all.map(({ path }) => path));
    const checkedAt = pickBy(await vault.read('checkedFiles'), (_, path) => paths.has(path));
    const isDue = ({ path, fetchedAt = -Infinity }) =>
      Math.abs(clock.now() - Math.max(fetchedAt, checkedAt[path] ?? -Infinity)) >= TRUSTED_MS;
    const due = all.filter(isDue);
    for (const [nth, { path, check }] of due.entries()) {
      if (!mayGoOn()) return;
      if (await check(path)) checkedAt[path] = clock.now();
      if (nth + 1 === due.length || (nth + 1) % NOTE_EVERY === 0)
        await vault.write('checkedFiles', checkedAt).catch(logged);
      await pause(REST_MS);
    }
  }

  const logged = (error) => signal.aborted || log.error('stored files not checked', error);

  const round = coalesce(async () => {
    if (mayGoOn()) await checkDue().catch(logged);
    roundIn(ROUND_EVERY_MS);
  });

  function roundIn(ms) {
    clearTimeout(timer);
    if (mayGoOn()) timer = setTimeout(round, ms);
  }

  const roundSoon = () => roundIn(FIRST_ROUND_MS);
  untilAborted(signal, () => clearTimeout(timer), onOnlineChange(roundSoon));
  roundSoon();
  return (kind) => watched.push(kind);
}
