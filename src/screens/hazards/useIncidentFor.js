import { incident as incidentSchema } from '../../../domain/schemas/incidents.js';
import { useDialogs, useSave } from '../../components/index.js';
import { useIncidentActions, useIncidentStore, useText } from '../../context/stores.js';
import { useOpenIncidents } from '../shared/useOpenIncidents.js';

/**
 * Gives the id of the incident that a new run joins, or null if the user backs out. Without an
 * active one it asks in dialogs, so that the run stays on the map and in its form meanwhile.
 */
export function useIncidentFor(words) {
  const { t } = useText();
  const dialogs = useDialogs();
  const save = useSave();
  const { activate, create } = useIncidentActions();
  const incident = useIncidentStore();
  const open = useOpenIncidents();

  async function createAt({ lat, lon }) {
    const title = await dialogs.prompt({
      title: t('incident.new'),
      message: t(`${words}.needsIncident`),
      label: t('incident.title'),
      initial: t(`${words}.incidentTitle`),
      schema: incidentSchema.shape.title,
      save: (typed) => save(() => create({ title: typed, lat, lon })),
    });
    return title && incident.getState().active.id;
  }

  return async function incidentFor(run) {
    const { active } = incident.getState();
    if (active) return active.id;
    if (!open.length) return createAt(run);
    const options = [
      ...open.map(({ id, title, address }) => ({
        value: id,
        label: title,
        hint: address,
        icon: 'flame',
      })),
      { value: 'new', label: t('incident.new'), icon: 'add' },
    ];
    const choice = await dialogs.choose({ title: t('plume.whichIncident'), options });
    if (choice === 'new') return createAt(run);
    if (choice) activate(choice);
    return choice;
  };
}
