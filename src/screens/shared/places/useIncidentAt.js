import { useOpenIncidents } from '../useOpenIncidents.js';

/** The open incident at exactly this point, if any. */
export const useIncidentAt = ({ lat, lon }) =>
  useOpenIncidents().find((incident) => incident.lat === lat && incident.lon === lon);
