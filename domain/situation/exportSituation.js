import pick from 'lodash/pick.js';
import { feature, featureCollection, pointFeature } from '../geojson.js';
import { isPlaced } from './incident.js';
import { inkOf } from './inks.js';
import { measureOf } from './measures.js';
import { isSymbol } from './shapes.js';

const FIELDS = {
  incident: ['title', 'keyword', 'address', 'status', 'createdAt', 'closedAt'],
  drawing: ['kind', 'color', 'text', 'updatedAt'],
  symbol: ['symbolCode', 'label', 'rotationDeg', 'updatedAt'],
  plume: ['gas', 'rateGs', 'windSpeedMs', 'windDirDeg', 'stability', 'updatedAt'],
};

const facts = (layer, record) => ({ layer, id: record.id, ...pick(record, FIELDS[layer]) });

const isClockwise = (ring) =>
  ring.slice(1).reduce((sum, [x, y], last) => sum + (x - ring[last][0]) * (y + ring[last][1]), 0) >
  0;

// RFC 7946 wants an outline anticlockwise and its holes clockwise, however they were drawn.
function wound(geometry) {
  if (geometry.type !== 'Polygon') return geometry;
  const turn = (ring, index) => (isClockwise(ring) === (index === 0) ? [...ring].reverse() : ring);
  return { type: 'Polygon', coordinates: geometry.coordinates.map(turn) };
}

const itemFeature = (item) =>
  isSymbol(item)
    ? pointFeature(item, facts('symbol', item))
    : feature(wound(item.geometry), {
        ...facts('drawing', item),
        ...measureOf(item),
        stroke: inkOf(item.color).day,
      });

const plumeFeatures = (run) =>
  run.contours.features.map(({ geometry, properties }) =>
    feature(wound(geometry), { ...facts('plume', run), ...properties }),
  );

/** The incident and all that is drawn for it, as GeoJSON. */
export const exportSituation = ({ incident, items, plumes }) =>
  featureCollection([
    {
      ...pointFeature(incident, facts('incident', incident)),
      ...(!isPlaced(incident) && { geometry: null }),
    },
    ...items.map(itemFeature),
    ...plumes.flatMap(plumeFeatures),
  ]);
