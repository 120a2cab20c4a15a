import { Button, ButtonRow, useDialogs, useSave } from '../../../components/index.js';
import { useHasRole, useIncidentActions, useText } from '../../../context/stores.js';
import { useShowOnMap } from '../../shared/map/useShowOnMap.js';

export function IncidentActions({ incident: { id, title, status } }) {
  const { t } = useText();
  const { activate, close, reopen } = useIncidentActions();
  const dialogs = useDialogs();
  const save = useSave();
  const showOnMap = useShowOnMap();
  const canCommand = useHasRole('commander');

  function workOn() {
    activate(id);
    showOnMap('incident');
  }

  async function askToClose() {
    const sure = await dialogs.confirm({
      title: t('incident.closeTitle', { title }),
      message: t('incident.closeMessage'),
      confirmLabel: t('incident.close'),
    });
    if (sure) await save(() => close(id));
  }

  if (status === 'closed') {
    return (
      canCommand && (
        <Button
          variant="secondary"
          icon="flame"
          label={t('incident.reopen')}
          onPress={() => save(() => reopen(id))}
        />
      )
    );
  }
  return (
    <ButtonRow>
      {canCommand && (
        <Button variant="secondary" label={t('incident.close')} onPress={askToClose} />
      )}
      <Button icon="map" label={t('incident.showOnMap')} onPress={workOn} />
    </ButtonRow>
  );
}
