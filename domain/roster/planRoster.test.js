import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { loginsOf } from '../schemas/accounts.js';
import { planRoster } from './planRoster.js';

const person = fc.record({
  displayName: fc.constantFrom('Jan Müller', 'Mueller, Jan', 'Eva Kern', 'Engine 1', 'Constructor'),
  username: fc.constantFrom(undefined, undefined, 'jan.mueller', 'Eva', 'engine.1.2'),
  email: fc.constantFrom(null, null, 'jan@example.org', 'station@example.org'),
  number: fc.nat(2),
});

test('no roster gives two people one login, and none makes an account when it is repeated', () => {
  const check = (rows) => {
    const read = rows.map((row, line) => ({ ...row, line, row: JSON.stringify(row) }));
    const users = planRoster(read, [], []).people;
    const logins = users.flatMap(loginsOf);
    assert.equal(new Set(logins).size, logins.length);

    const { people, problems } = planRoster(read, users, logins);
    assert.deepEqual(
      people.filter(({ account }) => !account),
      [],
    );
    assert.equal(people.length, users.length);
    assert.equal(people.length + problems.length, rows.length);
  };
  fc.assert(fc.property(fc.array(person), check), { seed: 60, numRuns: 2000 });
});

test('long names that differ only at their end are different people', () => {
  const crew = (line) => ({
    line,
    row: line,
    displayName: `Freiwillige Feuerwehr Musterhausen Tanklöschfahrzeug ${line}`,
  });
  const users = planRoster([crew(1)], [], []).people;
  const [second] = planRoster([crew(2)], users, users.flatMap(loginsOf)).people;
  assert.deepEqual([second.account, second.username], [undefined, `${users[0].username}2`]);
});
