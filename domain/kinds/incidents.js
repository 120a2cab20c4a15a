import pick from 'lodash/pick.js';
import { formatPoint } from '../coordinates.js';
import { feature, pointFeature } from '../geojson.js';
import { incident as schema, note } from '../schemas/incidents.js';
import { isPlaced } from '../situation/incident.js';
import { differs, STATEMENTS } from '../situation/log.js';
import { priorityOf } from '../situation/triage.js';

/** What every kind that belongs to an incident has in common. */
export const PART_OF_INCIDENT = { writer: 'commander', links: { incidentId: 'incidents' } };

/** The properties of a feature in an incident's GeoJSON export. */
export const exported = (layer, record, fields) => ({ layer, ...pick(record, 'id', fields) });

function logEntries(before, after) {
  const named = [...new Set([after.title, after.keyword])].filter(Boolean).join(' · ');
  const closed = after.status === 'closed';
  const closing = { action: 'closed', at: after.closedAt };
  if (!before) {
    return [
      { action: after.alarmed ? 'alarmed' : 'opened', at: after.createdAt, text: named },
      closed && closing,
    ];
  }
  const flips = (field) => Boolean(before[field]) !== Boolean(after[field]);
  return [
    differs(before, after, 'title', 'keyword') && { action: 'renamed', text: named },
    differs(before, after, 'lat', 'lon', 'address') && { action: 'located', text: after.address },
    priorityOf(before) !== priorityOf(after) && { action: `${priorityOf(after)}Priority` },
    flips('assigned') && { action: after.assigned ? 'markedAssigned' : 'markedWaiting' },
    flips('drill') && { action: after.drill ? 'markedDrill' : 'markedReal' },
    differs(before, after, 'status') && (closed ? closing : { action: 'reopened' }),
  ];
}

export const incidents = {
  schema,
  writer: 'commander',
  follows: { closedAt: 'status', address: 'lat' },
  // A second one would ring on every device, and an incident cannot be removed.
  single: true,
  numbered: true,
  icon: 'flame-outline',
  name: ({ title }) => title,
  facts: (incident, { t }, find) => ({
    name: incident.title,
    keyword: incident.keyword,
    status: t(`incident.status.${incident.status}`),
    address: incident.address,
    position: isPlaced(incident) && formatPoint(incident),
    scene: incident.objectId && find('objects', incident.objectId)?.name,
    text: incident.message,
    priority: t(`priority.${priorityOf(incident)}`),
    marks: [incident.drill && t('drill'), incident.assigned && t('assignment.assigned')]
      .filter(Boolean)
      .join(' · '),
  }),
  serverFields: ({ status, closedAt }, current, timeOf) => ({
    closedAt: status === 'closed' ? (current?.closedAt ?? timeOf(closedAt)) : null,
  }),
  logSubject: ({ title }) => ({ shape: 'incident', text: title }),
  logEntries,
  features(incident) {
    const fields = [
      'number',
      'title',
      'keyword',
      'address',
      'message',
      'drill',
      'status',
      'createdAt',
      'closedAt',
    ];
    const properties = {
      ...exported('incident', incident, fields),
      priority: priorityOf(incident),
    };
    return [isPlaced(incident) ? pointFeature(incident, properties) : feature(null, properties)];
  },
};

export const notes = {
  ...PART_OF_INCIDENT,
  schema: note,
  icon: 'chatbox-outline',
  name: ({ text }) => text,
  facts: ({ text, urgent }, { t }) => ({ text: urgent ? t('event.urgent', { text }) : text }),
  logSubject: STATEMENTS.notes,
};

/** The entries of an incident's log. */
export const events = {};
