import { useEffect, useState } from 'react';
import { useIncident, useToolActions } from '../../context/stores.js';
import { useToolShown } from '../shared/map/toolHooks.js';
import { useOpenIncidents } from '../shared/useOpenIncidents.js';
import { ChooseIncident } from './ChooseIncident.js';
import { IncidentSheet } from './IncidentSheet.js';

/** The active incident's sheet, or the choice of one. */
export function IncidentTool({ choosing = false }) {
  const { closeTool } = useToolActions();
  const active = useIncident((incident) => incident.active);
  const shown = useToolShown();
  const allClosed = useOpenIncidents().length === 0;
  const [switching, setSwitching] = useState(choosing && Boolean(active));

  useEffect(() => {
    if (allClosed && shown) closeTool();
  }, [allClosed, shown, closeTool]);

  if (!active) return <ChooseIncident />;
  if (switching) return <ChooseIncident onChosen={() => setSwitching(false)} />;
  return <IncidentSheet incident={active} onSwitch={() => setSwitching(true)} />;
}
