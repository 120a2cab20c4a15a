import pickBy from 'lodash/pickBy.js';
import { listSource } from '../../backend/src/services/lists/listSource.js';
import { placeRows, readRows } from '../../backend/src/services/lists/listTasks.js';
import { unpack } from '../../backend/src/services/lists/packing.js';
import { mergeRows } from '../../domain/lists/mergeRows.js';
import { firstAlarmEdit, repeatedAlarmEdit } from '../../domain/situation/alarmEdit.js';

const DISPATCH = { displayName: 'Dispatch' };

const alarms = new Map();

function raiseAlarm({ organization, json }) {
  const alarm = json();
  const key = `${organization.id} ${alarm.externalId}`;
  const before = alarms.get(key);
  const incident = organization.find('incidents', before?.incidentId);
  const news = pickBy(alarm, (value, field) => value !== before?.[field]);
  const position = { lat: alarm.lat, lon: alarm.lon };
  const edit = incident
    ? repeatedAlarmEdit({ incident, alarm: before }, news, position)
    : firstAlarmEdit(alarm, position);
  const { id, version } = organization.merge(DISPATCH, 'incidents', edit).record;
  alarms.set(key, { ...alarm, incidentId: id, firstVersion: edit.baseVersion ?? version });
  return { incidentId: id };
}

function importRows({ organization, user, param: collection, query, body: bytes }) {
  const { items } = readRows({ bytes, collection });
  const rows = placeRows(items, organization.list(collection)).flatMap(unpack);
  const source = listSource(query, Date.now());
  organization.change(user, (commit) => mergeRows(commit, collection, rows, source));
  return { imported: items.length };
}

/** Alarms need a number and a position, and come with an admin's token in place of a key. */
export const intakeRoutes = [
  ['POST /alarms', 'admin', raiseAlarm, 201],
  ['POST /admin/import/:collection/rows', 'admin', importRows],
];
