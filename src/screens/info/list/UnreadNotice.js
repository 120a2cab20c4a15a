import { useMemo } from 'react';
import { isBeingRead } from '../../../../domain/library/newDocument.js';
import { Notice } from '../../../components/index.js';
import { useCollection, useText } from '../../../context/stores.js';
import { describeUnreadPages } from '../../shared/documents/unreadPages.js';

/** Says what a search could not look at, and so what may be missing from its results. */
export function UnreadNotice() {
  const { t } = useText();
  const documents = useCollection('documents');
  const [first, ...others] = useMemo(
    () => documents.filter(({ unreadPages }) => unreadPages?.length),
    [documents],
  );
  const count = useMemo(() => documents.filter(isBeingRead).length, [documents]);
  const waiting = count > 0 ? t('info.search.notReadYet', { count }) : '';
  if (!first) return waiting ? <Notice tone="water" icon="glasses" message={waiting} /> : null;
  const facts = { title: first.title, pages: describeUnreadPages(first, t), count: others.length };
  return <Notice icon="eye-off" message={`${t('info.search.unread', facts)} ${waiting}`.trim()} />;
}
