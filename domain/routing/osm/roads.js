import { RANK } from '../ranks.js';
import { accessOf } from './access.js';
import { kmhOf } from './amounts.js';
import { rulesOf } from './conditions.js';
import { directionOf, isRoundabout } from './direction.js';
import { keepsLorriesAway, limitsOf } from './limits.js';

// Rank, an engine's usual speed and its top speed in km/h, and how much it shuns such a road.
const CLASSES = new Map(
  Object.entries({
    motorway: [RANK.motorway, 90, 90],
    motorway_link: [RANK.main, 50, 60],
    trunk: [RANK.motorway, 75, 85],
    trunk_link: [RANK.main, 45, 55],
    primary: [RANK.main, 60, 75],
    primary_link: [RANK.main, 40, 50],
    secondary: [RANK.main, 50, 70],
    secondary_link: [RANK.main, 40, 45],
    tertiary: [RANK.through, 45, 60],
    tertiary_link: [RANK.through, 35, 40],
    busway: [RANK.street, 40, 50],
    unclassified: [RANK.street, 35, 50],
    residential: [RANK.street, 30, 35],
    road: [RANK.street, 25, 30],
    living_street: [RANK.street, 12, 15],
    service: [RANK.lane, 18, 30],
    track: [RANK.lane, 15, 20, 2],
    pedestrian: [RANK.lane, 8, 10, 4],
  }),
);
// These carry an engine only where they are tagged as open to it.
const PATHS = new Set(['footway', 'cycleway', 'path', 'bridleway']);
const PATH_CLASS = [RANK.lane, 15, 20];

const IMPASSABLE = new Set(['impassable', 'very_horrible', 'horrible']);
const SOFT_TRACKS = new Set(['grade4', 'grade5']);
// A road that is closed at times stays in the graph, because its houses must be reached.
const ACCESS_RELUCTANCE = { limited: 1.5, timed: 2, seasonal: 10 };
const SLOWEST_KMH = 5;

function reluctanceOf(tags, access, ofClass = 1) {
  if (access === 'emergency') return 1;
  const unwelcome =
    tags.service === 'parking_aisle' ||
    tags.hgv === 'no' ||
    rulesOf(tags, 'hgv').some(({ value }) => value === 'no') ||
    keepsLorriesAway(tags);
  const ofAccess = ACCESS_RELUCTANCE[access] ?? (unwelcome ? ACCESS_RELUCTANCE.limited : 1);
  const soft = SOFT_TRACKS.has(tags.tracktype) || tags.ford === 'yes';
  return ofClass * ofAccess * (soft ? 3 : 1);
}

const firstOf = (list) => list?.split(';')[0].trim();

/**
 * A way as the router sees it, or null when an engine cannot use it. `reversed` says that its
 * one-way direction runs against its nodes. The router counts a road's time `reluctance` times.
 */
export function roadOf(tags) {
  const { highway } = tags;
  if (!CLASSES.has(highway) && !PATHS.has(highway)) return null;
  const access = accessOf(tags);
  if (access === 'closed' || (PATHS.has(highway) && access !== 'emergency')) return null;
  const direction = directionOf(tags, access);
  if (tags.area === 'yes' || direction === null || IMPASSABLE.has(tags.smoothness)) return null;

  const [rank, usualKmh, topKmh, reluctance] = CLASSES.get(highway) ?? PATH_CLASS;
  const signedKmh = kmhOf(tags.maxspeed);
  const kmh = signedKmh < Infinity ? Math.min(signedKmh, topKmh) : usualKmh;
  const roundabout = isRoundabout(tags);
  const name = tags.name ?? firstOf(tags.ref);
  const signpost = firstOf(tags.destination ?? tags['destination:ref']);
  const fenced =
    highway.startsWith('motorway') || tags.motorroad === 'yes' || tags.tunnel === 'yes';
  return {
    name: name ?? signpost ?? '',
    reversed: direction < 0,
    kind: {
      rank,
      kmh: Math.max(SLOWEST_KMH, Math.round(kmh)),
      reluctance: reluctanceOf(tags, access, reluctance),
      ...(direction !== 0 && { oneway: true }),
      ...(roundabout && { roundabout }),
      ...(highway.endsWith('_link') && { ramp: true }),
      ...(fenced && { fenced }),
      ...(!name && signpost && { signposted: true }),
      ...limitsOf(tags),
    },
  };
}
