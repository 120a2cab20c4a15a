import { useCallback } from 'react';
import { nameOf } from '../../../../domain/library/paths.js';
import { Text, useLoaded } from '../../../components/index.js';
import { useDocumentSearchActions } from '../../../context/stores.js';
import { useText } from '../../../context/text.js';
import { DocumentRow } from '../../shared/documents/DocumentRow.js';
import { Snippet } from '../Snippet.js';

/** A found document with its best passage. `onPress` gets the page of that passage. */
export function ResultRow({ result, finders, onPress, ...props }) {
  const { t } = useText();
  const { bestSnippet } = useDocumentSearchActions();
  const { value: snippet } = useLoaded(
    useCallback(() => result.page && bestSnippet(result, finders), [bestSnippet, result, finders]),
  );
  const { document, pages } = result;
  const page = snippet?.page ?? result.page;
  return (
    <DocumentRow
      document={document}
      detail={nameOf(document.folder)}
      onPress={() => onPress(page)}
      {...props}
    >
      {page && (
        <Snippet runs={snippet?.runs}>
          <Text variant="label">{t('info.search.onPage', { page, count: pages.length - 1 })}</Text>
        </Snippet>
      )}
    </DocumentRow>
  );
}
