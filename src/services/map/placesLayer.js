import identity from 'lodash/identity.js';
import truncate from 'lodash/truncate.js';
import { feature, pointFeature } from '../../../domain/geojson.js';
import { givesWater } from '../../../domain/preplans/fieldReports.js';
import { accessPointsOf } from '../../../domain/preplans/preplan.js';
import { clusterIn, warmUp } from './clusters.js';
import {
  describeParts,
  discLook,
  figuresLook,
  iconLook,
  labelLook,
  MAP_COLORS,
} from './layerParts.js';

// With the objects' names, these stay under the 2,000 points that iOS parses without a stall.
const HYDRANTS = { singleFrom: 14, most: 1200, radius: 72 };
const OBJECTS = { singleFrom: 15, most: 300, radius: 40 };
// Below this level, hydrants are drawn singly only while they leave the streets readable.
const SPARSE = { ...HYDRANTS, below: 15, most: 400 };

const NAME_LENGTH = 40;
// From further away, an entrance would lie under its object's own icon.
const ACCESS_FROM = 16;

const shorten = (name) =>
  name.length > NAME_LENGTH ? truncate(name, { length: NAME_LENGTH, omission: '…' }) : name;
const figuresOf = (count) => (count < 1000 ? String(count) : `${Math.round(count / 1000)}k`);

// Hollow, so that a group of five is never taken for the fifth nearest hydrant.
const POOL = {
  day: { ground: '#e3effc', ink: '#14549f' },
  night: { ground: '#1b3350', ink: '#b5d8fb' },
};
const hydrantCluster = ({ ground }) =>
  discLook(ground, {
    radius: ['step', ['get', 'count'], 11, 10, 13, 100, 16],
    rimWidth: 2,
    rim: MAP_COLORS.water,
  });
const OBJECT_CLUSTER = iconLook('object-cluster', {
  'icon-size': ['step', ['get', 'count'], 0.8, 100, 1.05],
});

function clusterParts(name, clusters, look, ink) {
  const points = clusters.map(({ geometry, count }) =>
    feature(geometry, { count, figures: figuresOf(count) }),
  );
  return {
    [`${name}-clusters`]: [points, look],
    [`${name}-counts`]: [points, figuresLook(12, ink)],
  };
}

export const hydrantIcon = ({ kind, status }) =>
  `hydrant-${kind}${givesWater({ status }) ? '' : `-${status}`}`;

const hydrantRules = (window) => (window[4] < SPARSE.below ? SPARSE : HYDRANTS);

export const warmUpHydrants = (hydrants, window) => warmUp(hydrants, window, hydrantRules(window));
export const warmUpObjects = (objects, window) => warmUp(objects, window, OBJECTS);

/** `mark` is a `reportMarker`. */
export function hydrantsLayer(hydrants, window, night, mark = identity) {
  const { singles, clusters } = clusterIn(hydrants, window, hydrantRules(window));
  const pool = night ? POOL.night : POOL.day;
  const points = singles.map((one) =>
    pointFeature(one, { id: one.id, icon: hydrantIcon(mark(one)) }),
  );
  const look = iconLook(['get', 'icon'], {
    'icon-size': ['interpolate', ['linear'], ['zoom'], 14, 0.65, 16, 1],
    // Street names matter more than the gap around a hydrant.
    'icon-ignore-placement': true,
  });
  return describeParts({
    hydrants: [points, look],
    ...clusterParts('hydrant', clusters, hydrantCluster(pool), pool.ink),
  });
}

const accessFeatures = (object) =>
  accessPointsOf(object).flatMap(({ name, at }) =>
    at ? pointFeature(at, { id: object.id, icon: `access-${name}` }) : [],
  );

const ACCESS_LOOK = iconLook(['get', 'icon'], {
  'icon-size': ['interpolate', ['linear'], ['zoom'], ACCESS_FROM, 0.75, 18, 1.25],
  'icon-ignore-placement': true,
});

export function objectsLayer(objects, window, night) {
  const { singles, clusters } = clusterIn(objects, window, OBJECTS);
  const points = singles.map((one) =>
    pointFeature(one, { id: one.id, icon: `object-${one.type}` }),
  );
  const names = singles.map((one) => pointFeature(one, { id: one.id, name: shorten(one.name) }));
  const label = labelLook('name', night, {
    'text-anchor': 'top',
    'text-offset': [0, 1.45],
    'text-max-width': 9,
    'text-padding': 0,
  });
  const icon = iconLook(['get', 'icon'], {
    'icon-size': ['interpolate', ['linear'], ['zoom'], 12, 0.75, 15, 1],
    'icon-padding': 0,
  });
  return describeParts({
    'object-access': [window[4] >= ACCESS_FROM ? singles.flatMap(accessFeatures) : [], ACCESS_LOOK],
    'object-names': [names, { ...label, minzoom: 14 }],
    objects: [points, icon],
    ...clusterParts('object', clusters, OBJECT_CLUSTER),
  });
}
