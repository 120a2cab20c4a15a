import { StyleSheet, View } from 'react-native';
import { KINDS, nameOf } from '../../../domain/collections.js';
import {
  Button,
  ButtonRow,
  IconButton,
  layouts,
  Notice,
  ProgressBar,
  Row,
  space,
  useDialogs,
} from '../../components/index.js';
import { useSync, useSyncActions, useSyncStore, useText } from '../../context/stores.js';
import { isSetAside } from '../../services/sync/edits.js';

export function UnsyncedRow({ edit }) {
  const { collection, record, rejected, baseVersion } = edit;
  const { t, format } = useText();
  const dialogs = useDialogs();
  const syncActions = useSyncActions();
  const sync = useSyncStore();
  const sent = useSync(({ uploads }) => uploads[record.id]);
  const kind = t(`recordKind.${collection}`);
  const name = nameOf(collection, record, { t });
  const change = (record.deleted && 'deleted') || (baseVersion ? 'changed' : 'added');
  const facts = [name !== kind && kind, t(`unsynced.${change}`), format.dateTime(record.updatedAt)];

  async function discard() {
    const confirmed = await dialogs.confirm({
      title: t('unsynced.discardTitle', { name }),
      message: t('unsynced.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (confirmed) await dialogs.attempt(() => syncActions.discard([edit]));
  }

  // Retries all that was refused for the same reason, since one cause usually refuses many items.
  function retry() {
    const all = sync.getState().rejected;
    syncActions.retry(all.filter((other) => other.rejected.code === rejected.code));
  }

  return (
    <>
      <Row
        icon={KINDS[collection].icon}
        iconTone={rejected ? 'danger' : 'plain'}
        title={name}
        subtitle={facts.filter(Boolean).join(' · ')}
        action={
          !rejected &&
          edit.upload &&
          sent === undefined && (
            <IconButton icon="trash-outline" label={t('common.discard')} onPress={discard} />
          )
        }
      >
        {sent !== undefined && <ProgressBar value={sent} label={name} style={layouts.below} />}
      </Row>
      {rejected && (
        <View style={styles.refusal}>
          <Notice
            tone="danger"
            message={t('unsynced.refused', { reason: format.error(rejected) })}
          />
          <ButtonRow>
            <Button variant="secondary" label={t('common.discard')} onPress={discard} />
            {!isSetAside(edit) && <Button label={t('common.retry')} onPress={retry} />}
          </ButtonRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ refusal: { padding: space.gap, paddingTop: 0, gap: space.sm } });
