import compact from 'lodash/compact.js';
import { useDialogs } from '../../../components/index.js';
import {
  useCameraActions,
  useHasRole,
  useRecordActions,
  useText,
  useToolActions,
} from '../../../context/stores.js';
import { usePlumeRuns } from '../usePlumeRuns.js';
import { useIncidentFor } from './useIncidentFor.js';

/** Anyone may work out a plume. Only a commander's joins the incident. A new run has no ids. */
export function usePlumeActions({ id }, form) {
  const { t, format } = useText();
  const dialogs = useDialogs();
  const recordActions = useRecordActions();
  const { openTool, closeTool } = useToolActions();
  const { focus } = useCameraActions();
  const commands = useHasRole('commander');
  const incidentFor = useIncidentFor();
  const runs = usePlumeRuns();

  async function save() {
    const incidentId = id ? null : await incidentFor(form.run);
    if (!(id || incidentId) || !(await form.save(incidentId && { incidentId }))) return;
    dialogs.toast(t('plume.saved'));
    closeTool();
  }

  const remove = () =>
    dialogs.attempt(async () => {
      const steps = await recordActions.change([{ collection: 'plumes', id, deleted: true }]);
      dialogs.toast(t('plume.deleted'), () => dialogs.attempt(() => recordActions.undo(steps)));
      closeTool();
    });

  const options = compact([
    ...runs
      .filter((run) => run.id !== id)
      .map((run) => ({
        value: run.id,
        icon: 'cloud-outline',
        label: `${t(`gas.${run.gas ?? 'other'}`)} · ${format.number(run.rateGs, 1)} g/s`,
        hint: format.dateTime(run.updatedAt),
      })),
    id && { value: 'new', icon: 'add', label: t('plume.another') },
    id &&
      commands && {
        value: 'delete',
        icon: 'trash-outline',
        label: t('plume.delete'),
        danger: true,
      },
  ]);

  async function chooseMore() {
    const choice = await dialogs.choose({ title: t('plume.runs'), options });
    if (choice === 'delete') return remove();
    if (choice) openTool('plume', choice === 'new' ? { place: focus() } : { id: choice });
  }

  return { save: commands ? save : null, chooseMore: options.length ? chooseMore : null };
}
