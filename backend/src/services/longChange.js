import { setImmediate as breathe } from 'node:timers/promises';
import { firstVersionAfter } from '../../../domain/sync/wire.js';
import { holdVersionsBack, insertCommit, lockHistory } from '../models/commits.js';
import { loadRows, storeRows } from '../models/records.js';
import { asOnlyWriter, noticeOf, openCommitFor } from './records.js';

// A version is a microsecond, and a row takes longer to write, so the room stays behind the clock.
const ROOM = { least: 20_000, perRow: 10 };

/** An empty commit, so that the versions which follow it are new even after a restore. */
const catchUpWithClock = (context, orgId) =>
  asOnlyWriter(context, orgId, async (db, { head, firstVersion: first }) => {
    await insertCommit(db, orgId, { first, last: first, notice: noticeOf(orgId, head, first) });
  });

/**
 * One commit of up to `size` records in the transaction `db`, written part by part while others go
 * on writing. Its versions lie above a gap. Until it ends, other commits count on from the last one
 * inside that gap, so no device's cursor passes a record that it cannot see yet.
 */
export function openLongChange(context, actor, db, size) {
  const { orgId } = actor;
  let first;
  let next;
  let unstored = [];

  async function reserveVersions() {
    await catchUpWithClock(context, orgId);
    const head = await holdVersionsBack(db, orgId);
    first = next = firstVersionAfter(head + ROOM.least + ROOM.perRow * size, Date.now());
  }

  return {
    /** Runs `work(commit)` on the records `named`, which nobody else can write from then on. */
    async write(named, work) {
      if (!first) await reserveVersions();
      const commit = openCommitFor(actor, next);
      commit.load([...unstored, ...(await loadRows(db, orgId, named, { lock: true }))]);
      // PostgreSQL stores the part before while this one is merged.
      const [, result] = await Promise.all([
        storeRows(db, orgId, unstored),
        breathe(commit).then(work),
      ]);
      unstored = commit.takeUnstored();
      next += commit.changes.length;
      return result;
    },

    /** The transaction's last step, and the only one that other writers wait for. */
    async finish() {
      await storeRows(db, orgId, unstored);
      if (next === first) return;
      const { head } = await lockHistory(db, orgId);
      if (head >= first) throw new Error('Other writes have used up the versions below an import');
      const last = next - 1;
      await insertCommit(db, orgId, { first, last, notice: noticeOf(orgId, head, last) });
    },
  };
}
