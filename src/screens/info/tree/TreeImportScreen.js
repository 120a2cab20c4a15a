import { useMemo } from 'react';
import { nameOf, parentOf } from '../../../../domain/library/paths.js';
import {
  Button,
  ButtonRow,
  Caption,
  EmptyState,
  IconButton,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Text,
  useDialogs,
} from '../../../components/index.js';
import {
  useLibraryActions,
  useText,
  useTreeImport,
  useTreeImportActions,
} from '../../../context/stores.js';
import { DocumentRow } from '../../shared/documents/DocumentRow.js';
import { useDocuments } from '../../shared/documents/useDocuments.js';
import { useEdit } from '../../shared/useEdit.js';
import { CardList } from '../list/CardList.js';
import { RefusedRow } from '../RefusedRow.js';
import { RefusedNotice } from '../list/RefusedNotice.js';
import { useTreeProgress } from './useTreeProgress.js';

const ICONS = {
  added: 'add',
  replaced: 'repeat',
  moved: 'return-down-forward',
  unchanged: 'checkmark',
};

function CountRow({ item: { id, count } }) {
  const { t, format } = useText();
  const figure = <Text variant="strong">{format.number(count)}</Text>;
  return <Row icon={ICONS[id]} title={t(`tree.count.${id}`)} trailing={figure} />;
}

const RefusedPath = ({ item: { path, error } }) => (
  <RefusedRow name={nameOf(path)} folder={parentOf(path)} error={error} />
);

function GoneRow({ item }) {
  const { t } = useText();
  const edit = useEdit();
  const edits = useLibraryActions();
  const words = { count: 1, name: item.title };
  const remove = () =>
    edit(() => edits.remove({ ids: [item.id], paths: [] }), { message: t('info.deleted', words) });
  const label = t('tree.deleteGone', words);
  return (
    <DocumentRow
      document={item}
      action={<IconButton icon="trash-outline" tone="danger" label={label} onPress={remove} />}
    />
  );
}

const ROWS = { counts: CountRow, refused: RefusedPath, gone: GoneRow };

function renderRow(item, { kind }) {
  const OutcomeRow = ROWS[kind];
  return <OutcomeRow item={item} />;
}

function Outcome({ counts, refused, goneIds }) {
  const { t } = useText();
  const gone = useDocuments(goneIds);
  const sections = useMemo(() => {
    const figures = Object.entries(counts).flatMap(([id, count]) => (count ? { id, count } : []));
    return Object.entries({ counts: figures, refused, gone }).map(([key, items]) => ({
      key,
      kind: key,
      title: t(`tree.section.${key}`, { number: items.length }),
      items,
    }));
  }, [t, counts, refused, gone]);
  return <CardList sections={sections} renderRow={renderRow} />;
}

function Actions({ job, navigation }) {
  const { t } = useText();
  const dialogs = useDialogs();
  const { stop, resume, dismiss } = useTreeImportActions();
  if (!job.outcome && !job.error)
    return <Button variant="secondary" icon="stop" label={t('tree.stop')} onPress={stop} />;

  function putAway() {
    navigation.goBack();
    dismiss();
  }
  const link = () => navigation.navigate('PlanLinks', { root: job.outcome.root });
  const next = job.outcome
    ? { icon: 'link', label: t('tree.link'), onPress: link }
    : { icon: 'play', label: t('tree.resume'), onPress: () => dialogs.attempt(resume) };
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t(job.outcome ? 'tree.finish' : 'tree.giveUp')}
        onPress={putAway}
      />
      <Button {...next} />
    </ButtonRow>
  );
}

export function TreeImportScreen({ navigation }) {
  const { t } = useText();
  const job = useTreeImport((state) => state.job);
  const path = useTreeImport(({ progress }) => progress?.path);
  const { fraction, ...notice } = useTreeProgress() ?? {};
  if (!job) return <Screen title={t('tree.title')} />;
  return (
    <Screen
      scroll={false}
      title={t('tree.title')}
      subtitle={job.name}
      footer={<Actions job={job} navigation={navigation} />}
    >
      <Notice {...notice}>
        {fraction >= 0 && <ProgressBar label={t('tree.title')} value={fraction} />}
        {path ? <Caption numberOfLines={1}>{path}</Caption> : null}
      </Notice>
      <RefusedNotice />
      {job.outcome ? (
        <Outcome {...job.outcome} />
      ) : (
        <EmptyState
          icon="folder-open"
          title={job.name}
          message={t(job.error ? 'tree.keptHint' : 'tree.runningHint')}
        />
      )}
    </Screen>
  );
}
