import compact from 'lodash/compact.js';
import { useDialogs } from '../../../components/index.js';
import { useCameraActions, useHasRole, useText, useToolActions } from '../../../context/stores.js';
import { useHazardRecord } from '../useHazardRecord.js';
import { usePlumeRuns } from '../usePlumeRuns.js';

/** Anyone may work out a plume. Only a commander's joins the incident. A new run has no ids. */
export function usePlumeActions({ id }, form) {
  const { t, format } = useText();
  const dialogs = useDialogs();
  const { openTool } = useToolActions();
  const { focus } = useCameraActions();
  const commands = useHasRole('commander');
  const { save, remove } = useHazardRecord('plumes', id, 'plume');
  const runs = usePlumeRuns();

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

  return {
    save: commands ? () => save(form, form.run) : null,
    chooseMore: options.length ? chooseMore : null,
  };
}
