import { locationOf } from '../../../domain/situation/incident.js';
import { Button, useDialogs } from '../../components/index.js';
import { useHasRole, useIncidentStore, useText, useToolActions } from '../../context/stores.js';
import { useUndoableChange } from '../shared/useEdit.js';

export function SetIncidentLocationButton({ place }) {
  const { t } = useText();
  const change = useUndoableChange();
  const incident = useIncidentStore();
  const toolActions = useToolActions();
  const dialogs = useDialogs();
  if (!useHasRole('commander')) return null;

  async function moveHere(seen) {
    const moved = { collection: 'incidents', id: seen.id, seen, ...locationOf(place, seen) };
    if (await change([moved], t('incident.moved'), seen.id)) toolActions.closeTool();
  }

  async function setLocation() {
    const { active } = incident.getState();
    const options = active && [
      { value: 'move', icon: 'location', label: t('incident.moveHere', { title: active.title }) },
      { value: 'new', icon: 'add', label: t('incident.newHere') },
    ];
    const choice = active
      ? await dialogs.choose({ title: t('incident.setAsLocation'), options })
      : 'new';
    if (choice === 'move') await moveHere(active);
    if (choice === 'new') toolActions.openTool('incidentEditor', { place });
  }

  return (
    <Button grow variant="secondary" label={t('incident.setAsLocation')} onPress={setLocation} />
  );
}
