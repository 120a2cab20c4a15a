import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { hasRole } from '../../domain/roles.js';
import { keepInContact } from './contact.js';
import { createStore } from './store.js';

const PATH = '/admin/revocations';
const A_LIST = { expects: 'keys' };

/**
 * An admin's device remembers the ended accounts, keys and sign-ins. `compare()` hands the server
 * those that it has forgotten, as after a restore, and takes in the others.
 */
export function createRevocations({ api, prefs, ...account }) {
  const { now } = keepInContact(account, 'compare the ended accounts and keys', async () => {
    if (!hasRole(account.session.getState().user, 'admin')) return;
    const ours = prefs.get('revocations');
    let theirs = await api.get(PATH, A_LIST);
    const forgotten = mapValues(ours, (ended, kind) => differenceBy(ended, theirs[kind], 'id'));
    if (Object.values(forgotten).flat().length > 0)
      theirs = await api.post(PATH, forgotten, A_LIST);
    if (!isEqual(ours, theirs)) await prefs.set('revocations', theirs);
  });
  return createStore({}, () => ({ compare: now }));
}
