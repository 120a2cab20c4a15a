import { useState } from 'react';
import { parentOf, trailTo } from '../../../domain/library/paths.js';
import { Screen, SplitView, useBackButton } from '../../components/index.js';
import { useDocumentFiles, useHasRole, useText } from '../../context/stores.js';
import { useTree } from '../shared/documents/useDocuments.js';
import { MoveScreen } from './edit/MoveScreen.js';
import { useEditing } from './edit/useEditing.js';
import { LibraryPane } from './list/LibraryPane.js';
import { ListActions } from './list/ListActions.js';
import { useViewerPane } from './ViewerPane.js';

/** "48 documents · all on this device" */
function useSummary(folder) {
  const { t, format } = useText();
  const scanned = useDocumentFiles((files) => files.scanned);
  const missing = useDocumentFiles(({ readiness }) => readiness.total - readiness.present);
  const count = t('info.documents', { count: folder.total, number: format.number(folder.total) });
  if (folder.path || folder.total === 0 || !scanned) return count;
  return `${count} · ${missing ? t('info.someMissing', { count: missing }) : t('info.allOnDevice')}`;
}

export function InfoScreen({ navigation, route }) {
  const { t } = useText();
  const tree = useTree();
  const admin = useHasRole('admin');
  const [path, setPath] = useState(route.params?.folder ?? '');
  const [query, setQuery] = useState(route.params?.query ?? '');
  const { split, open, shownId, pane } = useViewerPane();

  // Somebody else may rename or delete the folder while it is open.
  const folder = tree.get(trailTo(path).findLast((each) => tree.has(each)));
  const editing = useEditing(tree, folder);
  const summary = useSummary(folder);

  const stepBack =
    (editing.selection && editing.endSelection) ||
    (query && (() => setQuery(''))) ||
    (folder.path && (() => setPath(parentOf(folder.path))));
  useBackButton(Boolean(stepBack) && !editing.moving, stepBack);

  if (editing.moving) return <MoveScreen tree={tree} from={folder.path} editing={editing} />;
  const list = (
    <LibraryPane
      folder={folder}
      query={query}
      editing={admin ? editing : null}
      shownId={shownId}
      onQuery={setQuery}
      onFolder={(next) => {
        setQuery('');
        setPath(next);
      }}
      onDocument={open}
    />
  );
  return (
    <Screen
      full={split}
      scroll={false}
      title={
        editing.selection
          ? t('info.selected', { count: editing.selection.size })
          : folder.name || t('info.title')
      }
      subtitle={summary}
      onBack={stepBack || navigation.goBack}
      actions={<ListActions admin={admin} editing={editing} searching={Boolean(query)} />}
    >
      {split ? <SplitView detail={pane}>{list}</SplitView> : list}
    </Screen>
  );
}
