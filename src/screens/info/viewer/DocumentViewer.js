import { useCallback } from 'react';
import { EmptyState, Loading, TitleBar } from '../../../components/index.js';
import {
  useDocumentFileActions,
  useRecords,
  useShelfActions,
  useText,
} from '../../../context/stores.js';
import { useDocument } from '../../shared/documents/useDocuments.js';
import { NotOnDevice } from '../NotOnDevice.js';
import { useNeededCopy } from '../useNeededCopy.js';
import { FileViewer } from './FileViewer.js';
import { ShareDocumentButton } from './ShareDocumentButton.js';

/**
 * A document of the library, at `page` or where it was left. It takes `page` and `query` once, so
 * each opening needs a key of its own. `bar` is `{ onBack, actions }`.
 */
export function DocumentViewer({ documentId, page, query, ...bar }) {
  const { t } = useText();
  const shelfActions = useShelfActions();
  const documentFileActions = useDocumentFileActions();
  const loaded = useRecords((records) => records.loaded.documents);
  const document = useDocument(documentId);
  const copy = useNeededCopy(document);
  const { fileId } = copy;
  const remember = useCallback(
    (shown) => shelfActions.noteOpened({ id: documentId, fileId, page: shown }),
    [shelfActions, documentId, fileId],
  );

  if (document && copy.path) {
    return (
      <FileViewer
        key={copy.path}
        {...copy}
        {...bar}
        actions={
          <>
            <ShareDocumentButton title={document.title} file={copy} />
            {bar.actions}
          </>
        }
        document={document}
        title={document.title}
        initialPage={page ?? shelfActions.lastPageOf(fileId)}
        initialQuery={query}
        onPage={remember}
        onDamaged={() => documentFileActions.repair(document)}
      />
    );
  }
  const gone = loaded && !document;
  return (
    <>
      <TitleBar compact title={document?.title ?? t('viewer.document')} onBack={bar.onBack} />
      {gone && (
        <EmptyState icon="trash-outline" title={t('viewer.gone')} message={t('viewer.goneHint')} />
      )}
      {copy.absent && <NotOnDevice document={document} />}
      {!gone && !copy.absent && <Loading />}
    </>
  );
}
