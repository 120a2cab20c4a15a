import { useMemo } from 'react';
import { Notice } from '../../../components/index.js';
import { useCollection, useText } from '../../../context/stores.js';
import { describeUnreadPages } from '../../shared/documents/unreadPages.js';

/** Says which pages a search could not look at. Their documents may be missing from its results. */
export function UnreadNotice() {
  const { t } = useText();
  const documents = useCollection('documents');
  const [first, ...others] = useMemo(
    () => documents.filter(({ unreadPages }) => unreadPages?.length),
    [documents],
  );
  if (!first) return null;
  const facts = { title: first.title, pages: describeUnreadPages(first, t), count: others.length };
  return <Notice icon="eye-off" message={t('info.search.unread', facts)} />;
}
