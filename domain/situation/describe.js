import { shapeOf } from './shapes.js';
import { signOf } from './signs.js';

/** What the log keeps of an item, so that an entry still reads right after the item has changed. */
export const subjectOf = (item) => ({
  shape: shapeOf(item),
  symbolCode: item.symbolCode,
  radiusM: item.radiusM ?? undefined,
  text: item.label ?? item.text ?? '',
});

/** "Engine", "Polygon" or "Danger circle 100 m". `text` is the reader's `{ t, format }`. */
function describeShape({ shape, symbolCode, radiusM }, { t, format }) {
  if (shape === 'symbol') return t(`sign.${signOf(symbolCode)}`);
  const name = t(`shape.${shape}`);
  return radiusM ? `${name} ${format.distance(radiusM)}` : name;
}

function describeSubject(subject, text) {
  const name = describeShape(subject, text);
  return subject.text ? text.t('event.named', { name, label: subject.text }) : name;
}

export const describeKind = (item, text) => describeShape(subjectOf(item), text);
export const describeItem = (item, text) => describeSubject(subjectOf(item), text);

function describeUnit({ text: name, status, strength, sector, task }, { t }) {
  const facts = [
    status && t(`unit.status.${status}`),
    strength != null && t('unit.people', { count: strength }),
    sector != null && t(sector ? 'unit.inSector' : 'unit.noSector', { sector }),
    task != null && t(task ? 'unit.hasTask' : 'unit.noTask', { task }),
  ];
  return [name, facts.filter(Boolean).join(', ')].filter(Boolean).join(': ');
}

const SENTENCES = {
  note: ({ text, urgent }, { t }) => (urgent ? t('event.urgent', { text }) : text),
  unit: describeUnit,
  command: ({ text: name }, { t }) => t('event.command', { name }),
};

export const describeStatement = (subject, text) => SENTENCES[subject.shape](subject, text);

/** One line of the log. */
export function describeEvent(event, text) {
  if (event.shape in SENTENCES) {
    const said = describeStatement(event, text);
    const item = describeSubject({ ...event, text: said }, text);
    return event.action === 'added' ? said : text.t(`event.${event.action}`, { item });
  }
  if (event.shape) return text.t(`event.${event.action}`, { item: describeSubject(event, text) });
  return [text.t(`event.${event.action}`), event.text].filter(Boolean).join(': ');
}
