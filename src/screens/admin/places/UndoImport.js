import { useMemo } from 'react';
import { lastImportOf } from '../../../../domain/lists/listEdit.js';
import { IconButton, useDialogs, useSave } from '../../../components/index.js';
import { useRecordActions, useRecords, useText } from '../../../context/stores.js';

/** Takes back the last import, whichever device or script made it. */
export function UndoImport({ collection }) {
  const { t, format } = useText();
  const dialogs = useDialogs();
  const save = useSave();
  const { saveList } = useRecordActions();
  const live = useRecords((records) => records[collection]);
  const deleted = useRecords((records) => records.deleted[collection]);
  const last = useMemo(() => lastImportOf(live.concat(deleted)), [live, deleted]);
  const title = t('placeList.undo.title');

  async function undo() {
    const { at, count, rows } = last;
    const about = { time: format.dateTime(at), count, number: format.number(count) };
    const confirmed = await dialogs.confirm({
      title,
      message: t('placeList.undo.message', about),
      confirmLabel: t('placeList.undo.confirm'),
    });
    if (confirmed && (await save(() => saveList(collection, rows, title))))
      dialogs.toast(t('placeList.undo.done'));
  }

  return last && <IconButton icon="arrow-undo" label={title} onPress={undo} />;
}
