import { pointFeature } from '../../../domain/geojson.js';
import { isPlaced } from '../../../domain/situation/incident.js';
import { describeParts, iconLook } from '../map/layerParts.js';

const FLAME = iconLook('incident', { 'icon-size': ['get', 'size'] });

/** A flame at each incident, the active one's largest. */
export function incidentLayer(id, incidents, activeId) {
  const features = incidents
    .filter(isPlaced)
    .map((incident) =>
      pointFeature(incident, { id: incident.id, size: incident.id === activeId ? 1 : 0.7 }),
    );
  return describeParts({ [`${id}-flames`]: [features, FLAME] });
}
