import compact from 'lodash/compact.js';
import { useState } from 'react';
import { useDialogs } from '../../../components/index.js';
import {
  useCameraActions,
  useDevice,
  useHasRole,
  useRecordActions,
  useText,
  useToolActions,
} from '../../../context/stores.js';
import { usePlumeRuns } from '../usePlumeRuns.js';
import { useIncidentFor } from './useIncidentFor.js';

/** Anyone may work out a plume. Only a commander's joins the incident. A new run has no ids. */
export function usePlumeActions({ id, incidentId }) {
  const { t, format } = useText();
  const dialogs = useDialogs();
  const device = useDevice();
  const recordActions = useRecordActions();
  const { openTool, closeTool } = useToolActions();
  const { focus } = useCameraActions();
  const commands = useHasRole('commander');
  const incidentFor = useIncidentFor();
  const runs = usePlumeRuns();
  // Made once, so that a double tap saves one run.
  const [newId] = useState(() => device.ids.next());

  const save = (run) =>
    dialogs.attempt(async () => {
      const fields = {
        ...run,
        id: id ?? newId,
        incidentId: incidentId ?? (await incidentFor(run)),
      };
      if (!fields.incidentId) return;
      await recordActions.save('plumes', { ...fields, deleted: false });
      device.haptics.success();
      dialogs.toast(t('plume.saved'));
      closeTool();
    });

  async function remove() {
    if (!(await dialogs.attempt(() => recordActions.remove('plumes', id)))) return;
    const restore = () => recordActions.save('plumes', { id, deleted: false });
    dialogs.toast(t('plume.deleted'), () => dialogs.attempt(restore));
    closeTool();
  }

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
