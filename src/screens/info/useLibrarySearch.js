import { useDeferredValue, useMemo } from 'react';
import { useAppStore } from '../../context/services.js';

/** What `typed` finds in the library or, given one, in a document. Null while nothing is typed. */
export function useLibrarySearch(typed, document) {
  const settled = useDeferredValue(typed.trim());
  const query = typed && settled;
  const documents = useAppStore('records', (records) => records.documents);
  const segments = useAppStore('documentSearch', (search) => query && search.segments);
  const searchOf = useAppStore('documentSearch', (search) => search.searchOf);
  return useMemo(() => {
    if (!query) return null;
    const search = searchOf(documents, segments);
    return { query, ...(document ? search.within(document, query) : search.everywhere(query)) };
  }, [query, document, documents, segments, searchOf]);
}
