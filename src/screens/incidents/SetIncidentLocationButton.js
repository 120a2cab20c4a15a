import pick from 'lodash/pick.js';
import { locationOf } from '../../../domain/situation/incident.js';
import { Button, useDialogs, useSave } from '../../components/index.js';
import {
  useHasRole,
  useIncidentActions,
  useIncidentStore,
  useText,
  useToolActions,
} from '../../context/stores.js';

export function SetIncidentLocationButton({ place }) {
  const { t } = useText();
  const { change } = useIncidentActions();
  const incident = useIncidentStore();
  const toolActions = useToolActions();
  const dialogs = useDialogs();
  const save = useSave();
  if (!useHasRole('commander')) return null;

  async function moveHere(active) {
    const before = pick(active, 'lat', 'lon', 'address');
    if (!(await save(() => change(active.id, locationOf(place))))) return;
    toolActions.closeTool();
    dialogs.toast(t('incident.moved'), () => save(() => change(active.id, before)));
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
