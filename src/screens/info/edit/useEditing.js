import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { nameOf } from '../../../../domain/library/paths.js';
import { useDialogs } from '../../../components/index.js';
import { useLibraryActions, useRecordActions, useText } from '../../../context/stores.js';
import { useEdit } from '../../shared/useEdit.js';
import { useImport } from './useImport.js';
import { useNaming } from './useNaming.js';

const selectionOf = (entries) => ({
  ids: entries.flatMap(({ id }) => id ?? []),
  paths: entries.flatMap(({ path }) => path ?? []),
});

const wordsFor = (entries) => ({
  count: entries.length,
  name: entries[0].name ?? entries[0].title,
});

const keyOf = (entry) => entry.id ?? `/${entry.path}`;

/** The folders and documents that are ticked. `selection` is null while nobody is selecting. */
function useSelection(tree, folder) {
  const { find } = useRecordActions();
  const [ticked, setSelection] = useState(null);
  const exists = ([, { id, path }]) => (id ? !find('documents', id)?.deleted : tree.has(path));
  const selection = ticked && new Map([...ticked].filter(exists));
  const [madeIn, setMadeIn] = useState(folder.path);
  if (madeIn !== folder.path) {
    setMadeIn(folder.path);
    setSelection(null);
  }
  const select = (entries) => setSelection(new Map(entries.map((entry) => [keyOf(entry), entry])));
  const isSelected = (entry) => selection.has(keyOf(entry));
  return {
    selection,
    select,
    isSelected,
    endSelection: () => setSelection(null),
    selectAll() {
      const all = [...folder.folders, ...folder.documents];
      select(all.every(isSelected) ? [] : all);
    },
    toggle(entry) {
      const next = new Map(selection);
      if (!next.delete(keyOf(entry))) next.set(keyOf(entry), entry);
      setSelection(next);
    },
  };
}

/** All that an admin can do in `folder`. An entry is a document or a folder of the tree. */
export function useEditing(tree, folder) {
  const { t } = useText();
  const edit = useEdit();
  const libraryActions = useLibraryActions();
  const dialogs = useDialogs();
  const selecting = useSelection(tree, folder);
  const [moving, setMoving] = useState(null);

  async function undoable(message, change) {
    if (!(await edit(() => change(libraryActions), { message }))) return;
    selecting.endSelection();
    setMoving(null);
  }

  return {
    ...selecting,
    ...useNaming(tree, folder),
    ...useImport(folder),
    moving,
    startMove: setMoving,
    cancelMove: () => setMoving(null),

    moveTo(path) {
      const words = { ...wordsFor(moving), folder: nameOf(path) || t('info.topLevel') };
      undoable(t('info.moved', words), (edits) => edits.move(selectionOf(moving), path));
    },

    async remove(entries) {
      const count = sumBy(entries, (entry) => entry.total ?? 1);
      const question = {
        title: t('info.deleteTitle', wordsFor(entries)),
        message: t('info.deleteMessage', { count }),
        confirmLabel: t('common.delete'),
      };
      if (count > 1 && !(await dialogs.confirm(question))) return;
      undoable(t('info.deleted', wordsFor(entries)), (edits) => edits.remove(selectionOf(entries)));
    },
  };
}
