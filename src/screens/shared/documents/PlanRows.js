import { DocumentRow } from './DocumentRow.js';
import { useDocuments } from './useDocuments.js';
import { useOpenDocument } from './useOpenDocument.js';

/** An object's plans as rows of a card. Each opens in one tap. */
export function PlanRows({ documentIds }) {
  const open = useOpenDocument();
  return useDocuments(documentIds).map((document) => (
    <DocumentRow key={document.id} document={document} onPress={() => open(document)} />
  ));
}
