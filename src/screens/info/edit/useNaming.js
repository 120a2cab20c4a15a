import { joinPath, parentOf } from '../../../../domain/library/paths.js';
import { folderName, libraryDocument } from '../../../../domain/schemas/library.js';
import { useDialogs } from '../../../components/index.js';
import { useLibraryActions, useText } from '../../../context/stores.js';

/** Asks for the name of a new folder, or for the new name of a folder or a document. */
export function useNaming(tree, folder) {
  const { t } = useText();
  const dialogs = useDialogs();
  const edits = useLibraryActions();

  async function askFolderPath(parent, question, own) {
    const isFree = (typed) =>
      !tree
        .get(parent)
        .folders.some((other) => other !== own && other.name.toLowerCase() === typed.toLowerCase());
    const name = await dialogs.prompt({
      label: t('info.folderName'),
      initial: own?.name,
      schema: folderName.refine(isFree, { params: { key: 'info.folderTaken' } }),
      ...question,
    });
    return name && joinPath(parent, name);
  }

  return {
    async addFolder(parent = folder.path) {
      const question = { title: t('info.newFolder'), confirmLabel: t('info.create') };
      const path = await askFolderPath(parent, question);
      return path && (await dialogs.attempt(() => edits.addFolder(path))) && path;
    },

    async rename(entry) {
      const title = t('info.action.rename');
      if (entry.path) {
        const path = await askFolderPath(parentOf(entry.path), { title }, entry);
        return path && dialogs.attempt(() => edits.renameFolder(entry.path, path));
      }
      const schema = libraryDocument.shape.title;
      const typed = await dialogs.prompt({
        title,
        label: t('info.documentTitle'),
        initial: entry.title,
        schema,
      });
      return typed && dialogs.attempt(() => edits.renameDocument(entry.id, typed, entry));
    },
  };
}
