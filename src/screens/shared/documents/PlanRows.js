import { DocumentRow } from './DocumentRow.js';
import { useDocuments } from './useDocuments.js';
import { useOpenDocument } from './useOpenDocument.js';

/** An object's plans as rows of a card. A folder takes the size's line, to leave room for water. */
export function PlanRows({ documentIds }) {
  const open = useOpenDocument();
  return useDocuments(documentIds).map((document) => (
    <DocumentRow
      key={document.id}
      document={document}
      {...(document.folder ? { subtitle: null } : {})}
      onPress={() => open(document)}
    />
  ));
}
