import { useMemo } from 'react';
import { useAppStore } from '../../context/services.js';

/** The documents with these ids, in their order and without deleted ones. */
export function useDocuments(ids) {
  const documents = useAppStore('records', (records) => records.documents);
  return useMemo(() => {
    if (!ids?.length) return [];
    const byId = new Map(ids.map((id) => [id, null]));
    for (const document of documents) if (byId.has(document.id)) byId.set(document.id, document);
    return [...byId.values()].filter(Boolean);
  }, [documents, ids]);
}

export const useDocument = (id) => useDocuments(useMemo(() => [id], [id]))[0];

/** What this device holds of a document. */
export const useCopy = (id) => useAppStore('documentFiles', (files) => files.copies.get(id));

export function useTree() {
  const documents = useAppStore('records', (records) => records.documents);
  const folders = useAppStore('records', (records) => records.folders);
  return useAppStore('shelf', ({ treeOf, order }) => treeOf(documents, folders, order));
}
