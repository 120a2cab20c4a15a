import { useCallback } from 'react';
import { useDocumentFileActions } from '../../context/stores.js';
import { useCopy } from './useDocuments.js';
import { useLoaded } from './useLoaded.js';

/** The copy of a document that somebody is waiting for. `absent` says that its file is not here. */
export function useNeededCopy(document) {
  const { need } = useDocumentFileActions();
  const looked = useLoaded(useCallback(() => document && need(document), [document, need]));
  const copy = useCopy(document?.id);
  return { ...copy, absent: Boolean(looked.load) && !copy?.path };
}
