import maxBy from 'lodash/maxBy.js';
import {
  bboxContains,
  bboxesOverlap,
  bboxOf,
  growBbox,
  METRES_PER_DEGREE,
  RADIANS,
} from '../../../domain/geo.js';
import { fromPosition } from '../../../domain/geojson.js';
import { classify } from '../../tiles/classify.mjs';
import { readShapes } from '../../town/readShapes.mjs';
import { INK, label, write } from './paper.mjs';

const FILLS = { land: '#d5e8c8', water: '#b5d7f0', building: '#d9d0c3' };
const ROAD_WIDTHS_M = { motorway: 14, main: 12, through: 10, street: 8, service: 4 };

/** The town as the map shows it: `{ layer, properties, rings, bbox }` for each line and area. */
export async function readTownShapes(town) {
  return (await readShapes(town.pbfPath))
    .flatMap((shape) => [...classify(shape)])
    .filter(([, , { geometry }]) => geometry.type !== 'Point')
    .map(([layer, , { geometry, properties }]) => {
      const lines = geometry.type === 'Polygon' ? geometry.coordinates : [geometry.coordinates];
      const rings = lines.map((line) => line.map(fromPosition));
      return { layer, properties, rings, bbox: bboxOf(rings[0]) };
    });
}

/** Writes each street's name once, along its longest straight piece in the frame. */
function nameStreets(pdf, roads, { place, inFrame, textSize }) {
  const pieces = new Map();
  for (const {
    properties: { name },
    rings: [line],
  } of roads.filter((road) => road.properties.name)) {
    const points = line.map(place);
    const pairs = points.slice(1).map((to, i) => [...points[i], ...to]);
    pieces.set(name, [
      ...(pieces.get(name) ?? []),
      ...pairs.filter(([x, y, toX, toY]) => inFrame((x + toX) / 2, (y + toY) / 2)),
    ]);
  }
  for (const [name, pairs] of pieces) {
    if (pairs.length === 0) continue;
    const [x, y, toX, toY] = maxBy(pairs, (pair) =>
      Math.hypot(pair[2] - pair[0], pair[3] - pair[1]),
    );
    const origin = [(x + toX) / 2, (y + toY) / 2];
    pdf.save().rotate(Math.atan((toY - y) / (toX - x || 1e-9)) / RADIANS, { origin });
    label(pdf, name, ...origin, { size: textSize, bold: true, color: INK.grey });
    pdf.restore();
  }
}

function drawHydrant(pdf, { ref, kind, flowLpm, status }, [x, y], textSize) {
  const color = status === 'defect' ? INK.grey : INK.blue;
  pdf.circle(x, y, textSize * 0.6).lineWidth(textSize / 4);
  pdf.fillAndStroke(kind === 'underground' ? INK.white : color, color);
  write(pdf, ref, x + textSize, y - textSize, { size: textSize * 0.8, bold: true, color });
  const note = status === 'defect' ? 'defect' : flowLpm && `${flowLpm} l/min`;
  if (note) write(pdf, note, x + textSize, y, { size: textSize * 0.6, color });
}

/** Draws the town around `center` into a frame, and returns where a point lies on the paper. */
export function drawTown(pdf, { shapes, hydrants }, { center, metresPerPoint, frame, textSize }) {
  const [left, top, width, height] = frame;
  const perDegree = METRES_PER_DEGREE / metresPerPoint;
  const round = (value) => Math.round(value * 10) / 10;
  const place = ({ lat, lon }) => [
    round(left + width / 2 + (lon - center.lon) * perDegree * Math.cos(center.lat * RADIANS)),
    round(top + height / 2 - (lat - center.lat) * perDegree),
  ];
  const inFrame = (lon, lat) => bboxContains([left, top, left + width, top + height], { lat, lon });
  const around = growBbox(bboxOf([center]), (Math.max(width, height) / 2) * metresPerPoint);
  const near = shapes.filter(({ bbox }) => bboxesOverlap(bbox, around));
  const trace = ({ rings }) =>
    pdf.path(rings.map((ring) => `M${ring.map(place).join('L')}`).join(''));

  pdf
    .save()
    .rect(...frame)
    .clip()
    .rect(...frame)
    .fill('#f3eee4')
    .lineCap('round')
    .lineJoin('round');
  for (const [layer, color] of Object.entries(FILLS)) {
    for (const shape of near.filter((each) => each.layer === layer))
      trace(shape).fill(color, 'even-odd');
  }
  const roads = near.filter(
    ({ layer, properties }) => layer === 'road' && ROAD_WIDTHS_M[properties.class],
  );
  for (const [color, edgeM] of [
    [INK.rule, 1.2],
    [INK.white, 0],
  ]) {
    for (const road of roads) {
      trace(road)
        .lineWidth((ROAD_WIDTHS_M[road.properties.class] + edgeM) / metresPerPoint)
        .stroke(color);
    }
  }
  nameStreets(pdf, roads, { place, inFrame, textSize });
  for (const hydrant of hydrants.filter((each) => inFrame(...place(each)))) {
    drawHydrant(pdf, hydrant, place(hydrant), textSize);
  }
  pdf
    .restore()
    .rect(...frame)
    .lineWidth(1)
    .stroke(INK.black);
  return place;
}
