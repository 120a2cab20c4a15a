import { useDialogs } from '../../components/index.js';
import { useRecordActions, useText } from '../../context/stores.js';

/** Resolves to whether to save into an incident. If it is closed, the user is asked first. */
export function useMayJoin() {
  const { t } = useText();
  const dialogs = useDialogs();
  const { find } = useRecordActions();
  return async function mayJoin(incidentId) {
    const incident = incidentId && find('incidents', incidentId);
    if (incident?.status !== 'closed') return true;
    return dialogs.confirm({
      title: t('elsewhere.closedTitle', { title: incident.title }),
      message: t('elsewhere.saveIntoClosed'),
      confirmLabel: t('common.save'),
    });
  };
}
