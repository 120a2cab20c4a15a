import get from 'lodash/get.js';
import { CM_PER_UNIT } from '../../../../../domain/hazards/levels.js';
import { Problem } from '../../../../../domain/Problem.js';
import { gaugeReading } from '../../../../../domain/schemas/readings.js';
import { parseDecimal } from '../../../../../domain/text.js';

// Loggers write a row of nines where they have no value.
const NO_VALUE = /^-9{3,}([.,][09]+)?$/;

const textOf = (value) => (['string', 'number'].includes(typeof value) ? `${value}`.trim() : '');
const propertyOf = (feature, field) => get(feature?.properties, field);
const idOf = (feature, fields) => textOf(propertyOf(feature, fields.id) ?? feature?.id);

function levelOf(feature, { fields, unit }) {
  const level = textOf(propertyOf(feature, fields.level));
  const unitName = fields.unit ? textOf(propertyOf(feature, fields.unit)).toLowerCase() : unit;
  if (!level || NO_VALUE.test(level) || !Object.hasOwn(CM_PER_UNIT, unitName)) return null;
  return Math.round(parseDecimal(level) * CM_PER_UNIT[unitName] * 10) / 10;
}

function timeOf(value) {
  if (typeof value !== 'number') return textOf(value).replace(' ', 'T');
  // No reading in milliseconds is from before 1973, and none in seconds from after 5000.
  return new Date(value < 1e11 ? value * 1000 : value).toJSON();
}

function readingOf(feature, source, names) {
  const id = idOf(feature, source.fields);
  return gaugeReading.safeParse({
    id,
    name: textOf(propertyOf(feature, source.fields.name)) || names.get(id) || id,
    lon: feature?.geometry?.coordinates?.[0],
    lat: feature?.geometry?.coordinates?.[1],
    levelCm: levelOf(feature, source),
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

/** The water levels among `features`. Others, such as discharges and forecasts, are left out. */
export function readGauges({ features, stations, source }) {
  const { fields } = source;
  const names = new Map(
    stations.map((station) => [idOf(station, fields), textOf(propertyOf(station, fields.name))]),
  );
  const results = features.map((feature) => readingOf(feature, source, names));
  if (!results.length) throw new Problem('source_empty', 'The source lists no gauges');
  const readings = results.flatMap(({ data }) => data ?? []);
  const mixed = mixedGauges(readings);
  const clear = readings.filter(({ id }) => !mixed.has(id));
  if (clear.length) return clear;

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
