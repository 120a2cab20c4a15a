import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import round from 'lodash/round.js';
import { bboxOf, destination, growBbox } from '../../domain/geo.js';
import { toPosition } from '../../domain/geojson.js';
import { Advice } from '../machine/advice.mjs';
import { borderAround } from './borders.mjs';
import { placeHydrants } from './placeHydrants.mjs';
import { placeObjects } from './placeObjects.mjs';
import { middleOf, nearestAmong, rounded } from './shapes.mjs';

// The second and third overlap the first, and the third has an outline.
const REGIONS = [
  { awayM: 0, courseDeg: 0, reachM: 2200, required: true },
  { awayM: 3300, courseDeg: 172, reachM: 1700, required: true },
  { awayM: 3900, courseDeg: 32, reachM: 1600, required: false, marginM: 500 },
];

/** Takes the square kilometre with the most buildings for a real extract's center. */
function survey(shapes) {
  const buildings = shapes.filter(({ tags }) => tags.building).map(({ points }) => points[0]);
  if (buildings.length === 0)
    throw new Advice('That extract holds no town; choose one with streets and buildings.');
  const cells = groupBy(buildings, ({ lat, lon }) => [lat.toFixed(2), lon.toFixed(2)]);
  const center = rounded(middleOf(maxBy(Object.values(cells), 'length')));
  const towns = shapes
    .filter(({ tags }) => /^(city|town|village)$/.test(tags.place) && tags.name)
    .map(({ points, tags }) => ({ ...middleOf(points), name: tags.name }));
  const name = nearestAmong(towns)(center)?.name ?? 'Town';
  const regionNames = ['center', 'south', 'north'].map((part) => `${name} ${part}`);
  return { name, center, regionNames };
}

/** Invents a fire department's regions, objects and hydrants for the shapes of an extract. */
export function furnishTown(shapes, { name, center, regionNames } = survey(shapes)) {
  const regions = REGIONS.map(({ awayM, courseDeg, reachM, required, marginM }, i) => {
    const middle = destination(center, awayM, courseDeg);
    const bbox = growBbox(bboxOf([middle]), reachM);
    const ring = marginM && borderAround(middle, reachM - marginM).map(toPosition);
    return {
      name: regionNames[i],
      bbox: bbox.map((edge) => round(edge, 4)),
      ...(ring && { outline: { type: 'Polygon', coordinates: [ring] }, marginM }),
      minZoom: 0,
      maxZoom: 16,
      required,
    };
  });
  return {
    name,
    center,
    bbox: bboxOf(shapes.filter(({ tags }) => tags.highway).flatMap(({ points }) => points)),
    regions,
    objects: placeObjects(shapes, center),
    hydrants: placeHydrants(
      shapes,
      center,
      regions.map(({ bbox }) => bbox),
    ),
  };
}
