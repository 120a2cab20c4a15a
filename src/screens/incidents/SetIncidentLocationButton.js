import { locationOf } from '../../../domain/situation/incident.js';
import { Button, useDialogs, useSave } from '../../components/index.js';
import {
  useHasRole,
  useIncidentStore,
  useRecordActions,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { useMayJoin } from '../shared/useMayJoin.js';

export function SetIncidentLocationButton({ place }) {
  const { t } = useText();
  const { change, undo } = useRecordActions();
  const incident = useIncidentStore();
  const toolActions = useToolActions();
  const dialogs = useDialogs();
  const save = useSave();
  const mayJoin = useMayJoin();
  if (!useHasRole('commander')) return null;

  async function moveHere(seen) {
    if (!(await mayJoin(seen.id))) return;
    await save(async () => {
      const moved = { collection: 'incidents', id: seen.id, seen, ...locationOf(place, seen) };
      const steps = await change([moved]);
      toolActions.closeTool();
      dialogs.toast(t('incident.moved'), () => save(() => undo(steps)));
    });
  }

  async function setLocation() {
    const { active } = incident.getState();
    const options = active && [
      { value: 'move', icon: 'locate', label: t('incident.moveHere', { title: active.title }) },
      { value: 'new', icon: 'add', label: t('incident.newHere') },
    ];
    const choice = active
      ? await dialogs.choose({ title: t('incident.setAsLocation'), options })
      : 'new';
    if (choice === 'move') await moveHere(active);
    if (choice === 'new') toolActions.openTool('incidentEditor', { place });
  }

  return <Button variant="secondary" label={t('incident.setAsLocation')} onPress={setLocation} />;
}
