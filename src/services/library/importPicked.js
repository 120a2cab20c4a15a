import { isArchiveOfPlans } from '../../../domain/library/fileTree.js';
import { isLayer, isTable, judgePicked } from '../../../domain/library/fileTypes.js';
import { titleOf } from '../../../domain/library/newDocument.js';
import { Problem } from '../../../domain/Problem.js';

/**
 * Takes picked files into a folder of the tree, one by one, so that a bad one stops no other.
 * `ask.purposeOf(picked)` resolves to "layer", "hydrants" or "objects" for a map file, and
 * `ask.aboutNamesakes(documents)` to "replace" or "keepBoth"; null leaves those files out.
 * Resolves to `{ imported, refused: [{ name, error }], list: { picked, collection } }`. A
 * spreadsheet has no `collection` yet: its columns will tell. A ZIP of plans is given as `archive`.
 */
export async function importPicked(picks, folder, edits, ask) {
  const outcome = { imported: 0, refused: [], list: null };
  // `step` resolves to whether it took the file.
  const takeOrDiscard = async (picked, step) => {
    try {
      if (await step()) return;
    } catch (error) {
      outcome.refused.push({ name: picked.name, error });
    }
    await picked.discard();
  };

  const accepted = [];
  for (const picked of picks) {
    await takeOrDiscard(picked, async () => {
      if (await isArchiveOfPlans(picked)) {
        if (outcome.archive) throw new Problem('tree_running');
        return (outcome.archive = picked);
      }
      const mime = await judgePicked(picked);
      const purpose = isLayer(mime) ? await ask.purposeOf(picked) : undefined;
      if (purpose === null) return false;
      if (isTable(mime) || (purpose && purpose !== 'layer')) {
        if (outcome.list) throw new Problem('one_list_at_a_time');
        return (outcome.list = { picked, collection: purpose });
      }
      const title = titleOf(picked.name);
      const namesake = folder.documents.find(
        (other) => other.title === title && other.mime === mime,
      );
      const taken = accepted.some((other) => other.namesake === namesake);
      return accepted.push({ picked, namesake: taken ? undefined : namesake });
    });
  }

  const namesakes = accepted.flatMap(({ namesake }) => namesake ?? []);
  const choice = namesakes.length > 0 && (await ask.aboutNamesakes(namesakes));
  for (const { picked, namesake } of accepted) {
    await takeOrDiscard(picked, async () => {
      if (namesake && !choice) return false;
      if (namesake && choice === 'replace') await edits.replaceFile(namesake.id, picked);
      else await edits.importFile(picked, folder.path);
      return (outcome.imported += 1);
    });
  }
  return outcome;
}
