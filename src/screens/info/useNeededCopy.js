import { useCallback } from 'react';
import { useLoaded } from '../../components/index.js';
import { useDocumentFileActions } from '../../context/stores.js';
import { useCopy } from '../shared/documents/useDocuments.js';

/** The copy of a document that somebody is waiting for. `absent` says that its file is not here. */
export function useNeededCopy(document) {
  const { need } = useDocumentFileActions();
  const looked = useLoaded(useCallback(() => document && need(document), [document, need]));
  const copy = useCopy(document?.id);
  return { ...copy, absent: looked.done && !copy?.path };
}
