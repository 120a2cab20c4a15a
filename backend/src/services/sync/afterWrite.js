import { collectionsWhere } from '../../../../domain/collections.js';
import { onDocumentsWritten } from '../documents/onDocumentsWritten.js';
import { recordEvents } from '../incidents/recordEvents.js';
import { onRegionsWritten } from '../mapData/onRegionsWritten.js';

const HOOKS = [
  [onDocumentsWritten, ['documents']],
  [onRegionsWritten, ['regions']],
  [recordEvents, collectionsWhere(({ logSubject }) => logSubject)],
];

/** What follows from written records, inside the transaction that wrote them. */
export async function afterWrite(batch, changes) {
  for (const [hook, collections] of HOOKS) {
    const relevant = changes.filter(({ collection }) => collections.includes(collection));
    if (relevant.length > 0) await hook(batch, relevant);
  }
}
