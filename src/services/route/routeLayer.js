import { fromPosition, lineFeature, pointFeature, toPosition } from '../../../domain/geojson.js';
import { metresAlong, sliceLine } from '../../../domain/routing/lines.js';
import { describeParts, discLook, lineLook, MAP_COLORS, ROUND_LINE } from '../map/layerParts.js';

// Blue means water on this map, and red danger.
const ROUTE_COLORS = {
  day: { line: '#7a4df0', casing: '#3b1d94' },
  night: { line: '#a98bff', casing: '#241259' },
};
const AROUND_TURN_M = 22;

const widthOf = (far, near) => ['interpolate', ['linear'], ['zoom'], 11, far, 17, near];
const featuresOf = (lines) => lines.map((line) => lineFeature(line.map(toPosition)));
const roundLine = (...look) => ({ ...lineLook(...look), layout: ROUND_LINE });

function linesOf({ route, progress, from, to }) {
  // No line invites a crew past the point where its route stops.
  const onward = (point) => (route?.stop ? [] : [[point, to]]);
  if (!progress) return { ahead: [], turn: [], direct: onward(from) };
  const line = route.geometry.coordinates.map(fromPosition);
  const direct = onward(line.at(-1));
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
  const { line, casing } = ROUTE_COLORS[night ? 'night' : 'day'];
  const start = guidance.from.live ? [] : [pointFeature(guidance.from)];
  return describeParts({
    'route-direct': [featuresOf(direct), roundLine(line, 6, { 'line-dasharray': [0.01, 1.8] })],
    route: [
      featuresOf(ahead),
      roundLine(casing, widthOf(7, 14)),
      roundLine(line, widthOf(4.5, 10)),
    ],
    'route-turn': [featuresOf(turn), { ...roundLine(MAP_COLORS.rim, widthOf(2, 5)), minzoom: 14 }],
    'route-start': [start, discLook(MAP_COLORS.rim, { radius: 6, rimWidth: 4, rim: casing })],
  });
}
