import { useState } from 'react';
import { useHasRole, useIncident } from '../../context/stores.js';
import { useOpenIncidents } from '../shared/useOpenIncidents.js';
import { ChooseIncident } from './ChooseIncident.js';
import { IncidentEditor } from './IncidentEditor.js';

/** Stands in for the map tool named `tool` until an incident has been chosen or created. */
export function NeedsIncident({ tool, params, children }) {
  const hasActive = useIncident(({ active }) => Boolean(active));
  const canCommand = useHasRole('commander');
  const open = useOpenIncidents();
  // Once the form shows it stays, so that no alarm takes it away mid-word. Saving opens the tool anew.
  const [creating, setCreating] = useState(false);
  if (!creating && !hasActive && canCommand && open.length === 0) setCreating(true);

  const next = { name: tool, params };
  if (creating) return <IncidentEditor next={next} />;
  return hasActive ? children : <ChooseIncident next={next} />;
}
