import { useCallback } from 'react';
import { useLoaded } from '../../../components/index.js';
import { useDocumentSearchActions, useText } from '../../../context/stores.js';
import { DocumentRow } from './DocumentRow.js';
import { Snippet } from './Snippet.js';

/** One `result` of `found`, with its best passage and spot. `onPress` gets the page of these. */
export function FoundRow({ result, found: { query, finders }, onPress, ...props }) {
  const { t } = useText();
  const { bestSnippet, hitsOf } = useDocumentSearchActions();
  const { document, pages } = result;
  const { value: snippet } = useLoaded(
    useCallback(() => result.page && bestSnippet(result, finders), [bestSnippet, result, finders]),
    { keepLast: result.page && `${document.id} ${query}` },
  );
  const page = snippet?.page ?? result.page;
  const { value: onPage } = useLoaded(
    useCallback(() => page && hitsOf(document, query, { page }), [hitsOf, document, query, page]),
  );
  return (
    <DocumentRow
      document={document}
      spot={page && { page, box: onPage?.hits[0]?.box }}
      onPress={() => onPress(page)}
      {...props}
    >
      {page && (
        <Snippet
          lead={t('info.search.onPage', { page, count: pages.length - 1 })}
          runs={snippet?.runs}
        />
      )}
    </DocumentRow>
  );
}
