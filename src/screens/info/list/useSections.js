import { useMemo } from 'react';
import { foldForIndex } from '../../../../domain/library/words.js';
import { useCollection, useIncident, useShelf, useText } from '../../../context/stores.js';
import { sceneOf } from '../../../services/map/nearby.js';
import { useDocuments } from '../../shared/documents/useDocuments.js';

const RECENT = 5;

function useIncidentPlans() {
  const incident = useIncident(({ active }) => active);
  const objects = useCollection('objects');
  const object = useMemo(() => incident && sceneOf(objects, incident).object, [incident, objects]);
  return [incident?.title, useDocuments(object?.documentIds)];
}

function useRecent() {
  const opened = useShelf((shelf) => shelf.opened);
  const documents = useDocuments(useMemo(() => opened.map(({ id }) => id), [opened]));
  return useMemo(
    () =>
      documents
        .slice(0, RECENT)
        .map((document) => ({ document, at: opened.find(({ id }) => id === document.id).at })),
    [documents, opened],
  );
}

/** The cards of a folder or, with `found`, of a search. */
export function useSections(tree, folder, found) {
  const { t } = useText();
  const [incidentTitle, plans] = useIncidentPlans();
  const favourites = useDocuments(useShelf((shelf) => shelf.favouriteIds));
  const recent = useRecent();

  return useMemo(() => {
    const card = (key, kind, items, more) => ({
      key,
      kind,
      items,
      title: t(`info.section.${key}`),
      ...more,
    });
    if (found) {
      const typed = foldForIndex(found.query);
      const folders = [...tree.values()].filter(
        ({ name }) => name && foldForIndex(name).includes(typed),
      );
      const count = found.results.length;
      const title = t(found.similar ? 'info.search.similar' : 'info.search.found', { count });
      return [
        card('folders', 'folder', folders.slice(0, 3)),
        card('documents', 'result', found.results, { title }),
      ];
    }
    const contents = [
      card('folders', 'folder', folder.folders),
      card('documents', 'document', folder.documents),
    ];
    if (folder.path) return contents;
    return [
      { key: 'incident', kind: 'document', items: plans, title: incidentTitle, icon: 'flame' },
      card('favourites', 'document', favourites, { icon: 'star' }),
      ...contents,
      card('recent', 'recent', recent),
    ];
  }, [t, tree, folder, found, incidentTitle, plans, favourites, recent]);
}
