import get from 'lodash/get.js';
import { CM_PER_UNIT, isNoValue } from '../../../../../domain/hazards/levels.js';
import { Problem } from '../../../../../domain/Problem.js';
import { gaugeReading } from '../../../../../domain/schemas/readings.js';
import { parseDecimal } from '../../../../../domain/text.js';

// A length, perhaps above a datum: m+NN, "m ü. NHN", mAOD. PNP and ASD are a gauge's own zero.
const UNIT = /^(mm|cm|m|in|ft)(?:[\s.+ü]*(?:(nh?n|aod|nap)|pnp|asd|ald))?$/i;

const textOf = (value) => (['string', 'number'].includes(typeof value) ? `${value}`.trim() : '');
const propertyOf = (feature, field) => get(feature?.properties, field);
const idOf = (feature, fields) => textOf(propertyOf(feature, fields.id) ?? feature?.id);

const unitOf = (feature, { fields, unit }) =>
  fields.unit ? textOf(propertyOf(feature, fields.unit)) : unit;
// England lists a station that was renamed or moved with both values.
const firstOf = (feature, field) => (field ? [propertyOf(feature, field)].flat()[0] : undefined);

/** A station that holds its level in a list of series counts once for each. */
function seriesOf(feature, { level }) {
  const [key] = level.split('.');
  const list = propertyOf(feature, key);
  if (!Array.isArray(list) || propertyOf(feature, level) !== undefined) return [feature];
  return list.map((series) => ({
    ...feature,
    properties: { ...feature.properties, [key]: series },
  }));
}

function levelOf(feature, { level: field }, length) {
  const level = textOf(propertyOf(feature, field));
  if (!level || isNoValue(level) || !length) return null;
  return Math.round(parseDecimal(level) * CM_PER_UNIT[length.toLowerCase()] * 10) / 10;
}

function degreesOf(feature, field, axis) {
  const mapped = textOf(firstOf(feature, field));
  return mapped ? parseDecimal(mapped) : feature?.geometry?.coordinates?.[axis];
}

function timeOf(value) {
  if (typeof value !== 'number') return textOf(value).replace(' ', 'T');
  // No reading in milliseconds is from before 1973, and none in seconds from after 5000.
  return new Date(value < 1e11 ? value * 1000 : value).toJSON();
}

function readingOf(feature, source, stations) {
  const { fields } = source;
  const id = idOf(feature, fields);
  const station = stations.get(id);
  const [, length, datum] = UNIT.exec(unitOf(feature, source)) ?? [];
  const name = textOf(firstOf(station, fields.name)) || textOf(firstOf(feature, fields.name)) || id;
  return gaugeReading.safeParse({
    id,
    // A height above the sea must not be taken for a depth of water.
    name: datum ? `${name} (${datum.toUpperCase()})` : name,
    lon: degreesOf(feature, fields.lon, 0) ?? degreesOf(station, fields.lon, 0),
    lat: degreesOf(feature, fields.lat, 1) ?? degreesOf(station, fields.lat, 1),
    levelCm: levelOf(feature, fields, length),
    measuredAt: timeOf(propertyOf(feature, source.fields.time)),
    tidal: Object.hasOwn(source.tidal, id),
  });
}

/** Two levels for one gauge and time are two series, such as stage and height above the sea. */
function mixedGauges(readings) {
  const [seen, mixed] = [new Map(), new Set()];
  for (const { id, measuredAt, levelCm } of readings) {
    if ((seen.get(measuredAt + id) ?? levelCm) !== levelCm) mixed.add(id);
    seen.set(measuredAt + id, levelCm);
  }
  return mixed;
}

/** The `readings` of water levels among `features`, and the `otherUnits` of those left out. */
export function readGauges({ features, stations, source }) {
  const { fields } = source;
  const byId = new Map(stations.map((station) => [idOf(station, fields), station]));
  const series = features.flatMap((feature) => seriesOf(feature, fields));
  const results = series.map((feature) => readingOf(feature, source, byId));
  if (!results.length) throw new Problem('source_empty', 'The source lists no gauges');
  const readings = results.flatMap(({ data }) => data ?? []);
  const mixed = mixedGauges(readings);
  const clear = readings.filter(({ id }) => !mixed.has(id));
  const units = [...new Set(series.map((feature) => unitOf(feature, source)))];
  const otherUnits = units.filter((unit) => unit && !UNIT.test(unit)).sort();
  if (clear.length) return { readings: clear, otherUnits };

  const lacks = {
    id: `id in "${fields.id}"`,
    levelCm: `level in "${fields.level}" with a unit of length`,
    measuredAt: `past time with a zone in "${fields.time}"`,
  };
  throw new Problem(
    'source_mismatch',
    mixed.size
      ? 'Each gauge has several series; filter GAUGES_URL to one'
      : `The features have no ${lacks[results[0].error.issues[0].path[0]] ?? 'point in degrees'}`,
  );
}
