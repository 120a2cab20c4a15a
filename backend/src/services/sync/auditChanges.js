import groupBy from 'lodash/groupBy.js';
import { COLLECTIONS } from '../../../../domain/collections.js';
import { sameContent } from '../../../../domain/sync/content.js';
import { audit } from '../../models/audit.js';

const MOST_NAMED = 5;

function actionOf({ collection, before, after }) {
  if (after.returnedBy) return 'record.returned';
  if (after.deleted) return `${collection}.deleted`;
  return `${collection}.${before && !before.deleted && !before.conflictOf ? 'changed' : 'added'}`;
}

const isAudited = ({ collection, before, after }) =>
  !after.conflictOf &&
  !(before && sameContent(collection, before, after)) &&
  (after.returnedBy || (COLLECTIONS[collection].writer === 'admin' && (before || !after.deleted)));

/**
 * Enters the batch's changes to organization data, and whatever it returns after a restore, into
 * the admin record: a few by name, many by count.
 */
export async function auditChanges({ db, actor, commit }) {
  const changes = commit.changes.filter(isAudited);
  for (const [action, alike] of Object.entries(groupBy(changes, actionOf))) {
    const entries =
      alike.length > MOST_NAMED
        ? [{ count: alike.length }]
        : alike.map(({ collection, after }) => ({
            count: 1,
            name: COLLECTIONS[collection].name(after),
          }));
    for (const details of entries) await audit(db, actor, action, details);
  }
}
