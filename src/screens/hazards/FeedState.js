import { Button, EmptyState, Loading, Notice } from '../../components/index.js';
import { useText } from '../../context/stores.js';

const ICONS = {
  noSource: 'unlink-outline',
  offline: 'cloud-offline-outline',
  failing: 'warning-outline',
  nothing: 'location-outline',
};

/** Stands in place of a layer's data, and says why there is none. */
export function FeedAbsence({ feed: { absence, problem, refresh, refreshing } }) {
  const { t, format } = useText();
  if (absence === 'loading') return <Loading />;
  return (
    <EmptyState
      icon={ICONS[absence]}
      title={t(`hazards.absence.${absence}`)}
      message={problem ? format.error(problem) : t(`hazards.advice.${absence}`)}
    >
      {absence === 'failing' && (
        <Button variant="secondary" label={t('common.retry')} busy={refreshing} onPress={refresh} />
      )}
    </EmptyState>
  );
}

/** Stands above data that could not be renewed or kept. */
export function FeedTrouble({ feed: { status, problem, online } }) {
  const { t, format } = useText();
  if (problem) return <Notice message={format.error(problem)} />;
  return online && status === 'failing' ? <Notice message={t('hazards.lastGood')} /> : null;
}
