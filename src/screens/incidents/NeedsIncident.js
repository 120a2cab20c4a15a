import { useState } from 'react';
import { useHasRole, useIncident } from '../../context/stores.js';
import { useOpenIncidents } from '../shared/useOpenIncidents.js';
import { ChooseIncident } from './ChooseIncident.js';
import { IncidentEditor } from './IncidentEditor.js';

/** Stands in for the map tool named `tool` until an incident has been chosen or created. */
export function NeedsIncident({ tool, params, children }) {
  const hasActive = useIncident(({ active }) => Boolean(active));
  return hasActive ? children : <GetIncident next={{ name: tool, params }} />;
}

function GetIncident({ next }) {
  const canCommand = useHasRole('commander');
  const open = useOpenIncidents();
  // Decided once, so that an alarm doesn't take the form away mid-word.
  const [creating] = useState(canCommand && open.length === 0);
  return creating ? <IncidentEditor next={next} /> : <ChooseIncident next={next} />;
}
