import pick from 'lodash/pick.js';
import { boardOf, inOrder } from '../board/board.js';
import { handover, STATUSES, unitEntry, vehicle } from '../schemas/board.js';
import { describeStatement } from '../situation/describe.js';
import { STATEMENTS } from '../situation/log.js';
import { signOf } from '../situation/signs.js';
import { PART_OF_INCIDENT } from './incidents.js';

const name = (record) => record.name;

export const vehicles = {
  schema: vehicle,
  writer: 'admin',
  icon: 'bus-outline',
  name,
  facts: ({ name, symbolCode, crew, heightM, widthM, weightT }, { t, format: { number } }) => ({
    name,
    kind: t(`sign.${signOf(symbolCode)}`),
    crew: crew !== null && number(crew),
    size: `${number(heightM, 2)} m × ${number(widthM, 2)} m, ${number(weightT, 2)} t`,
  }),
};

/** Entries are only ever added, so two commanders never overwrite each other's times. */
export const unitEntries = {
  ...PART_OF_INCIDENT,
  schema: unitEntry,
  icon: 'people-outline',
  name,
  facts: (entry, text) => ({ text: describeStatement(STATEMENTS.unitEntries(entry), text) }),
  logSubject: STATEMENTS.unitEntries,
  rows: (entries) =>
    boardOf(entries).flatMap((unit) =>
      unit.runs.map((times, nth) => ({
        layer: 'unit',
        ...pick(unit, 'name', 'vehicleId', 'strength', 'sector', 'task'),
        status: nth < unit.runs.length - 1 ? 'released' : unit.status,
        ...Object.fromEntries(STATUSES.map((status) => [`${status}At`, times[status] ?? null])),
      })),
    ),
};

export const handovers = {
  ...PART_OF_INCIDENT,
  schema: handover,
  icon: 'ribbon-outline',
  name,
  facts: (record) => ({ name: record.name }),
  logSubject: STATEMENTS.handovers,
  rows: (records) =>
    inOrder(records).map((record, nth, all) => ({
      layer: 'command',
      name: record.name,
      from: record.createdAt,
      until: all[nth + 1]?.createdAt ?? null,
    })),
};
