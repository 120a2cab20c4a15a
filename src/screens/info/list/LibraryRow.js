import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '../../../../domain/hazards/freshness.js';
import { mayWithdraw } from '../../../../domain/preplans/fieldReports.js';
import { IconButton, useNow, useSave } from '../../../components/index.js';
import { useSession, useShelfActions, useShelfStore, useText } from '../../../context/stores.js';
import { checkable } from '../../shared/documents/checkable.js';
import { DocumentRow } from '../../shared/documents/DocumentRow.js';
import { FoundRow } from '../../shared/documents/FoundRow.js';
import { useCopy } from '../../shared/documents/useDocuments.js';
import { useReviewDate } from '../../shared/documents/useReviewDate.js';
import { useReporting, useReportsAbout } from '../../shared/reports/useReporting.js';
import { useShareDocument } from '../useShareDocument.js';
import { FolderRow } from './FolderRow.js';
import { useMenu } from './useMenu.js';

function RecentRow({ at, ...props }) {
  const { format } = useText();
  return <DocumentRow detail={format.age(at, useNow(MINUTE_MS))} {...props} />;
}

/** A folder or a document with its menu. `editing` is null for those who may change nothing. */
export function LibraryRow({ item, section, found, editing, shownId, onFolder, onDocument }) {
  const { t, format } = useText();
  const shelf = useShelfStore();
  const { toggleFavourite } = useShelfActions();
  const save = useSave();
  const showMenu = useMenu();
  const { navigate } = useNavigation();
  const isFolder = section.kind === 'folder';
  const entry = item.document ?? item;
  const name = entry.name ?? entry.title;
  const copy = useCopy(entry.id);
  const share = useShareDocument();
  const askReviewDate = useReviewDate();
  const { reportProblem, withdraw } = useReporting();
  const userId = useSession(({ user }) => user?.id);
  const ownReport = useReportsAbout(entry.id).find((report) => mayWithdraw(report, userId));

  function offerActions() {
    const { favouriteIds } = shelf.getState();
    const favourite = favouriteIds.includes(entry.id) ? 'unfavourite' : 'favourite';
    const elsewhere = found || section.key !== 'documents';
    const actions = {
      ...(!isFolder && {
        [favourite]: () => save(() => toggleFavourite(entry.id)),
        showFolder: elsewhere && (() => onFolder(entry.folder)),
        share: share && copy?.path && !copy.outdated && (() => share(name, copy)),
        report: () => reportProblem('documents', entry),
        withdraw: ownReport && (() => withdraw(ownReport)),
      }),
      ...(editing && {
        rename: () => editing.rename(entry),
        move: () => editing.startMove([entry]),
        replace: !isFolder && (() => editing.replace(entry)),
        versions: !isFolder && (() => navigate('DocumentVersions', { documentId: entry.id })),
        review: !isFolder && (() => askReviewDate(entry)),
        remove: () => editing.remove([entry]),
      }),
    };
    const dated = !isFolder && t('info.fileOf', { date: format.date(entry.uploadedAt) });
    showMenu(name, actions, dated);
  }

  const open = (page) =>
    isFolder
      ? onFolder(entry.path)
      : onDocument(entry, found && page && { page, query: found.query });
  const props = editing?.selection
    ? { onPress: () => editing.toggle(entry), ...checkable(editing.isSelected(entry)) }
    : {
        onPress: open,
        onLongPress: editing ? () => editing.select([entry]) : undefined,
        selected: !isFolder && entry.id === shownId,
        action: (editing || !isFolder) && (
          <IconButton
            icon="ellipsis-vertical"
            tone="muted"
            label={t('info.actionsFor', { name })}
            onPress={offerActions}
          />
        ),
      };

  if (isFolder) return <FolderRow folder={entry} {...props} />;
  if (section.kind === 'result') return <FoundRow result={item} found={found} {...props} />;
  if (section.kind === 'recent') return <RecentRow {...item} {...props} />;
  return <DocumentRow document={entry} inItsFolder={section.key === 'documents'} {...props} />;
}
