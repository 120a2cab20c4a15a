import { StyleSheet, View } from 'react-native';
import { Card, LinkRow, Notice, Row, space, Tag, useNow } from '../../components/index.js';
import { useConnection, useOnline, useRecords, useSync, useText } from '../../context/stores.js';
import { SyncNowButton } from './SyncNowButton.js';

export function SyncCard() {
  const { t, format } = useText();
  const now = useNow();
  const online = useOnline();
  const untrusted = useConnection((connection) => connection.untrusted);
  const conflicts = useRecords((records) => records.conflicts.length);
  const { lastSyncAt, pending, rejected, problem } = useSync();
  const unsynced = [
    pending > 0 && t('unsynced.waitingCount', { count: pending }),
    rejected.length > 0 && t('unsynced.refusedCount', { count: rejected.length }),
  ].filter(Boolean);

  return (
    <Card title={t('settings.sync')}>
      <Row
        icon="time-outline"
        title={t('settings.lastSync')}
        subtitle={
          lastSyncAt
            ? `${format.time(lastSyncAt)} · ${format.age(lastSyncAt, now)}`
            : t('settings.never')
        }
        trailing={
          <Tag
            tone={online ? 'ready' : 'warning'}
            label={t(online ? 'settings.online' : 'settings.offline')}
          />
        }
      />
      <LinkRow
        icon={unsynced.length ? 'cloud-upload-outline' : 'cloud-done-outline'}
        iconTone={unsynced.length ? 'warning' : 'ready'}
        title={t('unsynced.title')}
        subtitle={unsynced.join(' · ') || t('unsynced.none')}
        to="Unsynced"
      />
      {conflicts > 0 && (
        <LinkRow
          icon="git-compare-outline"
          iconTone="danger"
          title={t('conflict.title')}
          subtitle={t('conflict.count', { count: conflicts })}
          to="Conflicts"
        />
      )}
      <View style={styles.foot}>
        {problem && problem !== 'offline' && <Notice message={format.error({ code: problem })} />}
        {untrusted && <Notice message={format.error({ code: 'untrusted_server' })} />}
        <SyncNowButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: { padding: space.gap, paddingTop: space.xs, gap: space.sm },
});
