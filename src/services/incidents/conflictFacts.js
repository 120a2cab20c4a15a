import { formatPoint } from '../../../domain/coordinates.js';
import { describeItem, describeKind } from '../../../domain/situation/describe.js';
import { isPlaced } from '../../../domain/situation/incident.js';
import { inkOf } from '../../../domain/situation/inks.js';
import { describeMeasure } from '../../../domain/situation/measures.js';
import { centerOf } from '../../../domain/situation/shapes.js';

// What a person can compare of each collection's records, keyed as under `conflict.field`.
const FACTS = {
  regions: ({ name, bbox, minZoom, maxZoom, required }, { t }) => ({
    name,
    area: bbox.map((edge) => edge.toFixed(4)).join(', '),
    zoom: `${minZoom}–${maxZoom}`,
    required: t(required ? 'conflict.yes' : 'conflict.no'),
  }),
  folders: ({ path }) => ({ folder: path }),
  documents: ({ title, folder }) => ({ name: title, folder }),
  objects: (object, { t }, find) => ({
    name: object.name,
    kind: t(`object.type.${object.type}`),
    address: object.address,
    position: formatPoint(object),
    notes: object.notes,
    number: object.ref,
    plans: object.documentIds
      .map((id) => find('documents', id)?.title)
      .filter(Boolean)
      .join(', '),
  }),
  hydrants: (hydrant, { t, format }) => ({
    kind: t(`hydrant.kind.${hydrant.kind}`),
    status: t(`hydrant.status.${hydrant.status}`),
    flow: hydrant.flowLpm && format.flow(hydrant.flowLpm),
    position: formatPoint(hydrant),
    number: hydrant.ref,
  }),
  incidents: (incident, { t }) => ({
    name: incident.title,
    keyword: incident.keyword,
    status: t(`incident.status.${incident.status}`),
    address: incident.address,
    position: isPlaced(incident) && formatPoint(incident),
  }),
  drawings: (drawing, { t, format }) => ({
    text: drawing.text,
    color: t(`draw.ink.${inkOf(drawing.color).name}`),
    size: describeMeasure(drawing, format),
    position: formatPoint(centerOf(drawing)),
  }),
  symbols: (symbol, text) => ({
    kind: describeKind(symbol, text),
    text: symbol.label,
    rotation: `${text.format.number(symbol.rotationDeg)}°`,
    position: formatPoint(symbol),
  }),
  plumes: (run, { format }) => ({
    release: `${format.number(run.rateGs, 1)} g/s`,
    wind: `${format.windSpeed(run.windSpeedMs)} · ${format.number(run.windDirDeg)}° · ${run.stability}`,
    thresholds: `${run.thresholds.map((level) => format.number(level, 3)).join(' / ')} mg/m³`,
    position: formatPoint(run),
  }),
  notes: ({ text }) => ({ text }),
};

/** What differs between two sides, in words: `[{ field, values: [one, other] }]`. */
export function differencesOf(collection, sides, text, find) {
  const facts = sides.map((side) =>
    side.deleted
      ? { state: text.t('conflict.deleted') }
      : { state: text.t('conflict.kept'), ...FACTS[collection](side, text, find) },
  );
  return Object.keys({ ...facts[0], ...facts[1] })
    .map((field) => ({ field, values: facts.map((of) => of[field] || '–') }))
    .filter(({ values: [one, other] }) => one !== other);
}

/** What a conflict is about, in a few words. */
export function titleOf(copy, text) {
  if (['drawings', 'symbols'].includes(copy.collection)) return describeItem(copy, text);
  return (
    copy.name ||
    copy.title ||
    copy.path ||
    copy.text ||
    copy.ref ||
    text.t(`recordKind.${copy.collection}`)
  );
}
