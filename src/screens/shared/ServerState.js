import { Button, EmptyState, Loading, Notice } from '../../components/index.js';
import { useText } from '../../context/stores.js';

/** Stands in for a screen's content until the server answers. */
export function AwaitingServer({ error, reload, offlineTitle, offlineMessage }) {
  const { t, format } = useText();
  if (!error) return <Loading />;
  const offline = error.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline' : 'alert-circle'}
      tone={offline ? 'warning' : 'danger'}
      title={offline ? (offlineTitle ?? t('admin.offlineTitle')) : t('common.failed')}
      message={offline ? (offlineMessage ?? t('admin.offlineMessage')) : format.error(error)}
    >
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={reload} />
    </EmptyState>
  );
}

/** Says so when the answer on the screen could not be renewed. */
export function OutdatedNotice({ data, error }) {
  const { t, format } = useText();
  if (!data || !error) return null;
  if (error.code !== 'offline') return <Notice tone="danger" message={format.error(error)} />;
  return <Notice icon="cloud-offline" message={t('admin.outdated')} />;
}
