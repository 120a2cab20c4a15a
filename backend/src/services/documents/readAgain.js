import { reopenOutdatedPages } from '../../models/documents.js';
import { PASSES, queuePass } from './passes.js';

/** Queues the files that an earlier version has read. Their old text serves until they are done. */
export const readOutdatedAgain = (context) =>
  context.db.transaction(async (db) => {
    for (const file of await reopenOutdatedPages(db)) {
      await queuePass({ ...context, db }, PASSES.text, file);
    }
  });
