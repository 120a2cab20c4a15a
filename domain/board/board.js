import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { STATUSES } from '../schemas/board.js';
import { oncePerRecord } from '../situation/oncePerRecord.js';
import { foldText } from '../text.js';

/** "LF 10" and "lf10" are one unit, but "Florian 1 11" and "Florian 11 1" are two. */
export const nameKey = (name) =>
  foldText(name)
    .replace(/(\d)[\s./-]+(?=\d)/g, '$1:')
    .replace(/[\s./-]/g, '');

export const keyOf = oncePerRecord(({ vehicleId, name }) => vehicleId ?? `name ${nameKey(name)}`);

/** Oldest first. An entry follows the one that its author had seen, whatever the clocks say. */
export function inOrder(entries) {
  const waiting = new Map(entries.map((entry) => [entry.id, entry]));
  return sortBy(entries, 'createdAt', 'id').flatMap((last) => {
    const chain = [];
    for (let entry = last; waiting.delete(entry?.id); entry = waiting.get(entry.after)) {
      chain.unshift(entry);
    }
    return chain;
  });
}

/** A unit that is called again after its release starts another run, with times of its own. */
function applyStatus(unit, { status, from, createdAt }) {
  const goesOn = STATUSES.indexOf(status) > STATUSES.indexOf(unit.status);
  const returns = unit.status === 'released' && status !== 'released';
  if (returns) unit.runs.push({});
  unit.runs.at(-1)[status] ??= createdAt;
  // Whoever did not know how far a unit had come does not set it back.
  if (goesOn || returns || from === unit.status) Object.assign(unit, { status, since: createdAt });
}

/** What the `entries` of one unit at one incident add up to. */
export function unitOf(entries) {
  const ordered = inOrder(entries);
  const [{ incidentId, vehicleId, name, symbolCode, createdAt }] = ordered;
  const unit = {
    ...{ key: keyOf(ordered[0]), incidentId, vehicleId, name, symbolCode, addedAt: createdAt },
    ...{ status: 'alerted', since: createdAt, runs: [{}], strength: null, sector: '', task: '' },
    entries,
    lastId: ordered.at(-1).id,
  };
  for (const entry of ordered) {
    if (entry.status) applyStatus(unit, entry);
    // The usual crew that comes with a second alert does not replace one that was counted.
    const isGuess = entry.status === 'alerted' && unit.strength !== null;
    unit.strength = isGuess ? unit.strength : (entry.strength ?? unit.strength);
    unit.sector = entry.sector ?? unit.sector;
    unit.task = entry.task ?? unit.task;
  }
  return unit;
}

/** The units of one incident, in the order in which they were added, so that no row moves. */
export const boardOf = (entries, makeUnit = unitOf) =>
  sortBy(
    Object.values(groupBy(entries, keyOf)).map((own) => makeUnit(own)),
    'addedAt',
    'key',
  );

export const isEngaged = ({ status }) => status !== 'released';

export const nextStatus = ({ status }) => STATUSES[STATUSES.indexOf(status) + 1];

/** How many units are on scene, with how many people. `atLeast` if some strength is not known. */
export function tallyOf(units) {
  const there = units.filter(({ status }) => status === 'onScene');
  return {
    units: there.length,
    people: sumBy(there, ({ strength }) => strength ?? 0),
    atLeast: there.some(({ strength }) => strength === null),
  };
}
