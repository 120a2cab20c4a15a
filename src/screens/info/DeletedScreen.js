import orderBy from 'lodash/orderBy.js';
import { useMemo } from 'react';
import { EmptyState, IconButton, Row, Screen, useDialogs } from '../../components/index.js';
import { useLibraryActions, useRecords, useText } from '../../context/stores.js';
import { CardList } from './list/CardList.js';

export function DeletedScreen() {
  const { t, format } = useText();
  const dialogs = useDialogs();
  const deleted = useRecords((records) => records.deleted.documents);
  const { restore } = useLibraryActions();
  const sections = useMemo(() => {
    const items = orderBy(deleted, 'updatedAt', 'desc');
    return [{ key: 'deleted', kind: 'document', title: t('info.bin.latestFirst'), items }];
  }, [t, deleted]);

  const renderRow = ({ id, title: name, folder, updatedAt }) => (
    <Row
      icon="document-outline"
      title={name}
      subtitle={`${folder || t('info.topLevel')} · ${format.dateTime(updatedAt)}`}
      action={
        <IconButton
          icon="arrow-undo"
          label={t('info.bin.restore', { name })}
          onPress={async () => {
            if (await dialogs.attempt(() => restore(id)))
              dialogs.toast(t('info.bin.restored', { name }));
          }}
        />
      }
    />
  );
  return (
    <Screen scroll={false} title={t('info.action.deleted')} subtitle={t('info.bin.hint')}>
      {deleted.length > 0 ? (
        <CardList sections={sections} renderRow={renderRow} />
      ) : (
        <EmptyState icon="trash-outline" title={t('info.bin.none')} />
      )}
    </Screen>
  );
}
