import { priorityOf } from '../../../domain/situation/triage.js';

function describeChange(field, incident, t) {
  const {
    keyword,
    drill,
    update: { formerKeyword },
  } = incident;
  if (field === 'keyword' && formerKeyword)
    return t('alarm.changed.raised', { keyword, formerKeyword });
  if (field === 'priority') return t(`event.${priorityOf(incident)}Priority`);
  if (field === 'drill' && !drill) return t('alarm.changed.real');
  return t(`alarm.changed.${field}`, { keyword });
}

/** An alarm's `kind` in one word, its `heading`, and the `changes` if dispatch has `updated` it. */
export function describeAlarm(incident, updated, { t, format }) {
  const { drill, alarmed, number, update, createdAt } = incident;
  const kind = t(
    (drill && 'drill') ||
      (updated && 'alarm.update') ||
      (alarmed ? 'alarm.fromDispatch' : 'incident.new'),
  );
  const heading = [
    kind,
    priorityOf(incident) === 'high' && t('priority.high'),
    number && t('incident.number', { mark: number }),
    !updated && format.time(createdAt),
  ];
  const changes = updated ? update.changed.map((field) => describeChange(field, incident, t)) : [];
  return { kind, heading: heading.filter(Boolean).join(' · '), changes: changes.join(' · ') };
}
