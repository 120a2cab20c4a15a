import { useMemo } from 'react';
import { binOf } from '../../../domain/library/bin.js';
import { nameOf, parentOf } from '../../../domain/library/paths.js';
import { EmptyState, IconButton, Row, Screen, useDialogs } from '../../components/index.js';
import { useCollection, useLibraryActions, useRecords, useText } from '../../context/stores.js';
import { useEdit } from '../shared/useEdit.js';
import { useServerChange } from '../shared/useServerChange.js';
import { CardList } from './list/CardList.js';

/** A deleted document, or a folder that was deleted as a whole. */
function DeletedRow({ item }) {
  const { t, format } = useText();
  const dialogs = useDialogs();
  const edit = useEdit();
  const answerTo = useServerChange();
  const edits = useLibraryActions();
  const deleted = item.path ? item : { documents: [item] };
  const { documents } = deleted;
  const words = { name: item.path ? nameOf(item.path) : item.title, count: documents.length };
  const facts = [
    (item.path ? parentOf(item.path) : item.folder) || t('info.topLevel'),
    item.path && t('info.documents', { ...words, number: words.count }),
    format.dateTime(documents[0].updatedAt),
  ];

  const restore = () =>
    edit(() => edits.restore(deleted), { message: t('info.bin.restored', words) });

  async function removeForGood() {
    const confirmed = await dialogs.confirm({
      title: t('info.bin.removeTitle', words),
      message: t('info.bin.removeMessage', words),
      confirmLabel: t('info.bin.removeConfirm'),
    });
    const remove = () => answerTo(edits.removeForGood(documents.map(({ id }) => id)));
    if (confirmed && (await edit(remove))) dialogs.toast(t('info.bin.removed', words));
  }

  return (
    <Row
      title={words.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      action={
        <>
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('info.bin.remove', words)}
            onPress={removeForGood}
          />
          <IconButton icon="arrow-undo" label={t('info.bin.restore', words)} onPress={restore} />
        </>
      }
    />
  );
}

export function DeletedScreen() {
  const { t } = useText();
  const deleted = useRecords((records) => records.deleted);
  const folderMoves = useCollection('folderMoves');
  const sections = useMemo(
    () =>
      Object.entries(binOf({ deleted, folderMoves })).map(([key, items]) => ({
        key,
        kind: 'deleted',
        title: t(`info.section.${key}`),
        items,
      })),
    [t, deleted, folderMoves],
  );

  return (
    <Screen scroll={false} title={t('info.action.deleted')} subtitle={t('info.bin.hint')}>
      {sections.some(({ items }) => items.length > 0) ? (
        <CardList sections={sections} renderRow={(item) => <DeletedRow item={item} />} />
      ) : (
        <EmptyState icon="trash-outline" title={t('info.bin.none')} />
      )}
    </Screen>
  );
}
