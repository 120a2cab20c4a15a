import { StyleSheet, View } from 'react-native';
import { Button, Notice, space } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

/** The end of the list of closed incidents: the way to the next page, or why there is none. */
export function OlderIncidents({ error, loading, loadMore, reload }) {
  const { t } = useText();
  if (error?.code === 'offline' || !(error || loading || loadMore)) return null;
  return (
    <View style={styles.end}>
      {error ? (
        <Notice tone="danger" message={t('incident.older.failed')}>
          <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={reload} />
        </Notice>
      ) : (
        <Button
          variant="secondary"
          icon="time-outline"
          label={t('incident.older.show')}
          busy={loading}
          onPress={loadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ end: { paddingTop: space.gap } });
