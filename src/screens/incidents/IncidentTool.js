import { useEffect, useState } from 'react';
import { useIncident, useToolActions } from '../../context/stores.js';
import { useToolShown } from '../shared/map/toolHooks.js';
import { useOpenIncidents } from '../shared/useOpenIncidents.js';
import { ChooseIncident } from './ChooseIncident.js';
import { IncidentSheet } from './IncidentSheet.js';

/** The sheet of the incident `id` or else of the active one, or the list of all that are open. */
export function IncidentTool({ id, choosing = false }) {
  const { closeTool } = useToolActions();
  const active = useIncident((incident) => incident.active);
  const shown = useToolShown();
  const open = useOpenIncidents();
  const allClosed = open.length === 0;
  const [view, setView] = useState({ id, choosing });
  const incident = view.id ? open.find((one) => one.id === view.id) : active;

  useEffect(() => {
    if (allClosed && shown) closeTool();
  }, [allClosed, shown, closeTool]);

  if (!incident || view.choosing) {
    const back = () => setView({ id: view.id });
    return <ChooseIncident onChosen={() => setView({})} onBack={incident && back} />;
  }
  return (
    <IncidentSheet incident={incident} onSwitch={() => setView({ ...view, choosing: true })} />
  );
}
