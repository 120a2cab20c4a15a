import { formatPoint } from '../coordinates.js';
import { feature, pointFeature } from '../geojson.js';
import { drawing as drawingSchema, tacticalSymbol } from '../schemas/incidents.js';
import { describeItem, describeKind, subjectOf } from '../situation/describe.js';
import { inkOf } from '../situation/inks.js';
import { captionOf, captionPointOf, describeMeasure, measureOf } from '../situation/measures.js';
import { centerOf, shapeOf } from '../situation/shapes.js';
import { signOf } from '../situation/signs.js';
import { exported, PART_OF_INCIDENT } from './incidents.js';

const ITEM = { ...PART_OF_INCIDENT, handDrawn: true, heading: describeItem, logSubject: subjectOf };

export const drawings = {
  ...ITEM,
  schema: drawingSchema,
  together: [['geometry', 'kind', 'radiusM']],
  icon: 'pencil-outline',
  name: ({ text }) => text,
  facts: (drawing, { t, format }) => ({
    text: drawing.text,
    color: t(`draw.ink.${inkOf(drawing.color).name}`),
    size: describeMeasure(drawing, format),
    position: formatPoint(centerOf(drawing)),
  }),
  features: (drawing) => [
    feature(drawing.geometry, {
      ...exported('drawing', drawing, ['kind', 'color', 'text', 'updatedAt']),
      ...measureOf(drawing),
      stroke: inkOf(drawing.color).day,
    }),
  ],
  obstacles: (drawing) =>
    shapeOf(drawing) === 'circle'
      ? [{ kind: 'danger', geometry: drawing.geometry, source: centerOf(drawing) }]
      : [],
  marks(drawing, text) {
    const [shape, label] = [shapeOf(drawing), captionOf(drawing, text.format)];
    return [
      {
        name: describeKind(drawing, text),
        detail: shape === 'circle' ? drawing.text : label,
        geometry: drawing.geometry,
        shape,
        color: inkOf(drawing.color).day,
        label,
        labelAt: captionPointOf(drawing),
      },
    ];
  },
};

export const symbols = {
  ...ITEM,
  schema: tacticalSymbol,
  icon: 'shapes-outline',
  name: ({ label }) => label,
  facts: (symbol, text) => ({
    kind: describeKind(symbol, text),
    text: symbol.label,
    rotation: `${text.format.number(symbol.rotationDeg)}°`,
    position: formatPoint(symbol),
  }),
  features(symbol) {
    const fields = ['symbolCode', 'label', 'rotationDeg', 'updatedAt'];
    return [pointFeature(symbol, exported('symbol', symbol, fields))];
  },
  obstacles: ({ symbolCode, lat, lon }) =>
    symbolCode === 'road-blocked'
      ? [{ kind: 'closure', points: [{ lat, lon }], signed: true }]
      : [],
  marks: (symbol, text) => [
    {
      name: describeKind(symbol, text),
      detail: symbol.label,
      geometry: pointFeature(symbol).geometry,
      image: `sign-${signOf(symbol.symbolCode)}`,
      turnDeg: symbol.rotationDeg,
      label: symbol.label,
    },
  ],
};
