import { fromPosition, lineFeature, pointFeature, toPosition } from '../../../domain/geojson.js';
import { metresAlong, sliceLine } from '../../../domain/routing/lines.js';
import { geojsonSource, MAP_COLORS, ROUND_LINE } from '../map/layerParts.js';

// Blue means water on this map, and red danger.
const ROUTE_COLORS = {
  day: { line: '#7a4df0', casing: '#3b1d94' },
  night: { line: '#a98bff', casing: '#241259' },
};
const AROUND_TURN_M = 22;

const widthOf = (far, near) => ['interpolate', ['linear'], ['zoom'], 11, far, 17, near];
const linesSource = (lines) =>
  geojsonSource(lines.map((line) => lineFeature(line.map(toPosition))));
const lineLayer = (id, source, paint) => ({ id, source, type: 'line', layout: ROUND_LINE, paint });

const layersIn = ({ line, casing }) => [
  lineLayer('route-direct', 'route-direct', {
    'line-color': line,
    'line-width': 6,
    'line-dasharray': [0.01, 1.8],
  }),
  lineLayer('route-casing', 'route', { 'line-color': casing, 'line-width': widthOf(7, 14) }),
  lineLayer('route', 'route', { 'line-color': line, 'line-width': widthOf(4.5, 10) }),
  {
    ...lineLayer('route-turn', 'route-turn', {
      'line-color': MAP_COLORS.rim,
      'line-width': widthOf(2, 5),
    }),
    minzoom: 14,
  },
  {
    id: 'route-start',
    source: 'route-start',
    type: 'circle',
    paint: {
      'circle-color': MAP_COLORS.rim,
      'circle-radius': 6,
      'circle-stroke-color': casing,
      'circle-stroke-width': 4,
    },
  },
];

function linesOf({ route, progress, from, to }) {
  if (!route) return { ahead: [], turn: [], direct: [[from, to]] };
  const line = route.geometry.coordinates.map(fromPosition);
  const direct = [[line.at(-1), to]];
  if (!progress) return { ahead: [], turn: [], direct };
  const metres = metresAlong(line);
  const { type, atM } = route.maneuvers[progress.next];
  const turn = sliceLine(
    line,
    Math.max(progress.atM, atM - AROUND_TURN_M),
    atM + AROUND_TURN_M,
    metres,
  );
  return {
    ahead: [sliceLine(line, progress.atM, metres.at(-1), metres)],
    turn: type === 'arrive' || !from.live ? [] : [turn],
    direct: progress.atM < 1 ? [[from, line[0]], ...direct] : direct,
  };
}

/** The road that is still ahead with its next turn marked, and dots wherever there is no road. */
export function routeLayer(guidance, night) {
  const { ahead, turn, direct } = linesOf(guidance);
  return {
    sources: {
      'route-direct': linesSource(direct),
      route: linesSource(ahead),
      'route-turn': linesSource(turn),
      'route-start': geojsonSource(guidance.from.live ? [] : [pointFeature(guidance.from)]),
    },
    layers: layersIn(ROUTE_COLORS[night ? 'night' : 'day']),
  };
}
