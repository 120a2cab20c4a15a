import { formatPoint } from '../coordinates.js';
import { fromPosition, pointFeature } from '../geojson.js';
import { closure as schema } from '../schemas/closures.js';
import { exported, PART_OF_INCIDENT } from './incidents.js';

const EXPORTED = ['road', 'reason', 'until', 'updatedAt'];

export const closedPointsOf = ({ geometry }) => geometry.coordinates.map(fromPosition);

const name = ({ road, reason }) => [road, reason].filter(Boolean).join(' · ');

export const closures = {
  ...PART_OF_INCIDENT,
  schema,
  together: [
    ['geometry', 'road'],
    ['incidentId', 'until'],
  ],
  icon: 'remove-circle-outline',
  name,
  facts: (closure, { format }) => ({
    address: closure.road,
    text: closure.reason,
    until: closure.until && format.dateTime(closure.until),
    position: closedPointsOf(closure)
      .map((point) => formatPoint(point))
      .join('; '),
  }),
  logSubject: (closure) => ({ shape: 'closure', text: name(closure) }),
  features: (closure) =>
    closedPointsOf(closure).map((point) =>
      pointFeature(point, exported('closure', closure, EXPORTED)),
    ),
  marks: (closure, { t }) =>
    closedPointsOf(closure).map((point) => ({
      name: t('shape.closure'),
      detail: name(closure),
      geometry: pointFeature(point).geometry,
      image: 'sign-road-blocked',
      turnDeg: 0,
      label: '',
    })),
  obstacles: (closure) => [
    { kind: 'closure', points: closedPointsOf(closure), title: name(closure) },
  ],
};
