import { joinPath, parentOf } from '../../../../domain/library/paths.js';
import { folderName, libraryDocument } from '../../../../domain/schemas/library.js';
import { useDialogs, useSave } from '../../../components/index.js';
import { useLibraryActions, useText } from '../../../context/stores.js';

/** Asks for the name of a new folder, or for the new name of a folder or a document. */
export function useNaming(tree, folder) {
  const { t } = useText();
  const dialogs = useDialogs();
  const save = useSave();
  const edits = useLibraryActions();

  async function askFolderPath(parent, question, savePath, own) {
    const isFree = (typed) =>
      !tree
        .get(parent)
        .folders.some((other) => other !== own && other.name.toLowerCase() === typed.toLowerCase());
    const name = await dialogs.prompt({
      label: t('info.folderName'),
      initial: own?.name,
      schema: folderName.refine(isFree, { params: { key: 'info.folderTaken' } }),
      save: (typed) => save(() => savePath(joinPath(parent, typed))),
      ...question,
    });
    return name && joinPath(parent, name);
  }

  return {
    addFolder(parent = folder.path) {
      const question = { title: t('info.newFolder'), confirmLabel: t('info.create') };
      return askFolderPath(parent, question, edits.addFolder);
    },

    rename(entry) {
      const title = t('info.action.rename');
      if (entry.path) {
        const moveTo = (path) => edits.renameFolder(entry.path, path);
        return askFolderPath(parentOf(entry.path), { title }, moveTo, entry);
      }
      return dialogs.prompt({
        title,
        label: t('info.documentTitle'),
        initial: entry.title,
        schema: libraryDocument.shape.title,
        save: (typed) => save(() => edits.renameDocument(entry.id, typed, entry)),
      });
    },
  };
}
