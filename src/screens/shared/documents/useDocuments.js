import { useMemo } from 'react';
import {
  useCollection,
  useDocumentFiles,
  useShelf,
  useShelfActions,
} from '../../../context/stores.js';

/** The documents with these ids, in their order and without deleted ones. */
export function useDocuments(ids) {
  const documents = useCollection('documents');
  return useMemo(() => {
    if (!ids?.length) return [];
    const byId = new Map(ids.map((id) => [id, null]));
    for (const document of documents) if (byId.has(document.id)) byId.set(document.id, document);
    return [...byId.values()].filter(Boolean);
  }, [documents, ids]);
}

export const useDocument = (id) => useDocuments(useMemo(() => [id], [id]))[0];

/** What this device holds of a document. */
export const useCopy = (id) => useDocumentFiles((files) => files.copies.get(id));

export function useTree() {
  const documents = useCollection('documents');
  const folders = useCollection('folders');
  const { treeOf } = useShelfActions();
  return useShelf(({ order }) => treeOf(documents, folders, order));
}
