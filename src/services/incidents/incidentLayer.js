import { pointFeature } from '../../../domain/geojson.js';
import { isPlaced } from '../../../domain/situation/incident.js';
import { priorityOf } from '../../../domain/situation/triage.js';
import {
  describeParts,
  discLook,
  figuresLook,
  iconLook,
  labelLook,
  MAP_COLORS,
} from '../map/layerParts.js';

// Each has a contrast of 4.5 against white.
const COLORS = { high: '#d32222', normal: '#b85400', low: '#5f6670', drill: '#7440c9' };
const RADIUS = { active: 21, high: 18, normal: 15, low: 12 };

const FLAME = iconLook('incident');
const DISC = discLook(['get', 'ground'], {
  radius: ['get', 'radius'],
  rimWidth: 3,
  rim: ['get', 'ink'],
});
const FIGURES = figuresLook(['get', 'textSize'], ['get', 'ink']);

/** A pin is filled while its incident waits, and hollow once it is assigned. */
export function pinColors(incident, assigned) {
  const color = COLORS[incident.drill ? 'drill' : priorityOf(incident)];
  return assigned ? { ground: MAP_COLORS.rim, ink: color } : { ground: color, ink: MAP_COLORS.rim };
}

/** The size at which a `mark` fits a pin. */
export const markSize = (mark, radius) => Math.min(radius * 1.1, (radius * 2.8) / mark.length);

/** A flame at one incident. */
export const flameLayer = (id, incident) =>
  describeParts({
    [`${id}-flame`]: [[incident].filter(isPlaced).map((at) => pointFeature(at, {})), FLAME],
  });

/** A numbered pin for each of `incidents`, the first on top. Only one that stands out has words. */
export function incidentLayer(incidents, { activeId, isAssigned, markOf, t, night }) {
  const features = incidents.filter(isPlaced).map((incident, rank) => {
    const { id, drill } = incident;
    const [priority, assigned] = [priorityOf(incident), isAssigned(incident)];
    const figures = markOf(incident) || '!';
    const radius = RADIUS[id === activeId ? 'active' : priority];
    const words = [
      drill && t('drill'),
      priority === 'high' && t('priority.high'),
      assigned && incidents.length > 1 && t('assignment.assigned'),
    ];
    return pointFeature(incident, {
      id,
      rank,
      figures,
      radius,
      textSize: markSize(figures, radius),
      words: words.filter(Boolean).join(' · '),
      ...pinColors(incident, assigned),
    });
  });
  const label = labelLook('words', night, {
    'text-anchor': 'top',
    'text-offset': [0, 1.8],
    'text-max-width': 20,
    'symbol-sort-key': ['get', 'rank'],
  });
  return describeParts({ 'incidents-pins': [features.reverse(), label, DISC, FIGURES] });
}
