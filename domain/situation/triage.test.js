import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { byUrgency, markOf, priorityOf } from './triage.js';

test('without a given priority, words that put a life at risk make it high', () => {
  for (const [incident, priority] of [
    [{ title: 'Person trapped' }, 'high'],
    [{ title: 'F2', message: 'No smoke, 2 persons missing' }, 'high'],
    [{ title: 'TH 2', message: 'Person verschüttet' }, 'high'],
    [{ title: 'VU', message: 'keine Person eingeklemmt' }, 'normal'],
    [{ title: 'Crash, nobody trapped' }, 'normal'],
    [{ title: 'RTC no persons reported trapped or unconscious' }, 'normal'],
    [{ title: 'Fahrer nicht mehr im Fahrzeug eingeklemmt' }, 'normal'],
    [{ title: 'No fire but one person trapped' }, 'high'],
    [{ title: 'No 12 High Street persons reported' }, 'high'],
    [{ title: 'Driver not trapped but unconscious' }, 'high'],
    [{ title: 'KEIN FEUER PERSON EINGEKLEMMT' }, 'high'],
    [{ title: 'Person nicht ansprechbar bewusstlos' }, 'high'],
    [{ title: 'Manhole cover missing' }, 'normal'],
    [{ title: 'Cat trapped', priority: 'low' }, 'low'],
  ])
    assert.equal(priorityOf(incident), priority, incident.title);
});

test('no incident stands before a more urgent one', () => {
  const incident = fc.record({
    drill: fc.constantFrom(true, false, undefined),
    priority: fc.constantFrom('high', 'normal', 'low', undefined),
    assigned: fc.boolean(),
    createdAt: fc.nat(9),
  });
  const rankOf = ({ drill, priority, assigned, createdAt }) =>
    `${+!!drill}${{ high: 0, low: 2 }[priority] ?? 1}${+assigned}${createdAt}`;
  const isSorted = (incidents) => {
    const ranks = byUrgency(incidents, ({ assigned }) => assigned).map(rankOf);
    assert.deepEqual(ranks, incidents.map(rankOf).sort());
  };
  fc.assert(fc.property(fc.array(incident), isSorted), { seed: 7 });
});

test('an incident has a letter until the server has it, and an old one has no mark', () => {
  const unsent = Array.from({ length: 28 }, (_, nth) => ({ id: nth, createdAt: nth }));
  const all = [{ id: 'old', version: 3 }, { id: 'sent', version: 4, number: 12 }, ...unsent];
  const marks = all.map((one) => markOf(one, all));
  assert.deepEqual(
    [...marks.slice(0, 4), ...marks.slice(-3)],
    ['', '12', 'A', 'B', 'Z', 'AA', 'AB'],
  );
});
