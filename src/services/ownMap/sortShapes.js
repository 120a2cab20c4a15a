import { feature } from '../../../domain/geojson.js';

// iOS parses a source on the main thread, and stalls beyond about 2,000 features.
const MOST = { land: 500, buildings: 2000, numbers: 800, names: 300 };

function largest(shapes, most) {
  let kept = shapes;
  if (shapes.length > most) {
    const tooSmall = new Uint32Array(shapes.map(({ size }) => size)).sort()[
      shapes.length - most - 1
    ];
    kept = shapes.filter(({ size }) => size > tooSmall);
  }
  return kept.map((shape) => shape.feature);
}

/** Sorts shapes into the features of each source. Where there are too many, the smallest go. */
export function sortShapes({ ground, shapes }) {
  const [land, buildings, numbers, names, places] = [[], [], [], [], []];
  const lines = {};
  for (let at = 0; at < shapes.length; at++) {
    const shape = shapes[at];
    const { geometry, properties } = shape.feature;
    if (properties.kind === 'building') buildings.push(shape);
    else if (properties.kind === 'number') numbers.push(shape.feature);
    else if (geometry.type === 'Polygon') land.push(shape);
    else if (geometry.type === 'Point') places.push(shape.feature);
    else {
      (lines[properties.kind] ??= []).push(geometry.coordinates);
      if (properties.name) names.push(shape);
    }
  }
  const everyNth = (features, most) =>
    features.filter((_, at) => at % Math.ceil(features.length / most) === 0);
  return {
    land: [...ground, ...largest(land, MOST.land)],
    buildings: largest(buildings, MOST.buildings),
    lines: Object.entries(lines).map(([kind, coordinates]) =>
      feature({ type: 'MultiLineString', coordinates }, { kind }),
    ),
    numbers: everyNth(numbers, MOST.numbers),
    names: [...places, ...largest(names, MOST.names)],
  };
}
