import { ConflictsScreen } from './conflicts/ConflictsScreen.js';
import { IncidentScreen } from './detail/IncidentScreen.js';
import { IncidentsScreen } from './list/IncidentsScreen.js';

export const incidentsScreens = {
  Incidents: IncidentsScreen,
  Incident: IncidentScreen,
  Conflicts: ConflictsScreen,
};
