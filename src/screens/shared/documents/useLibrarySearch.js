import { useDeferredValue, useMemo } from 'react';
import {
  useCollection,
  useDocumentSearch,
  useDocumentSearchActions,
} from '../../../context/stores.js';

/** What `typed` finds in the library or, given one, in a document. Null while nothing is typed. */
export function useLibrarySearch(typed, document) {
  const deferred = useDeferredValue(typed.trim());
  const query = typed && deferred;
  const documents = useCollection('documents');
  const segments = useDocumentSearch((search) => query && search.segments);
  const { searchOf } = useDocumentSearchActions();
  return useMemo(() => {
    if (!query) return null;
    const search = searchOf(documents, segments);
    return { query, ...(document ? search.within(document, query) : search.everywhere(query)) };
  }, [query, document, documents, segments, searchOf]);
}
