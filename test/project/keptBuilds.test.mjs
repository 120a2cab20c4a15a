import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fingerprint, withImports } from '../../dev/machine/fingerprint.mjs';
import { dropDatabase, hasDatabase, withServer } from '../../dev/machine/postgres.mjs';
import { createThrowaway, keptTemplate } from '../../dev/machine/testDatabases.mjs';

test('a fingerprint changes with what the code reaches, and with nothing else', (t) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'cordon-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const write = (name, text) => writeFileSync(path.join(folder, name), text);
  const mark = () => fingerprint(withImports(path.join(folder, 'entry.js')));
  write('entry.js', "import './part.js';");
  write('part.js', "import './entry.js'; require('./picture.png');");
  write('picture.png', 'red');
  const first = mark();

  write('other.js', 'unused');
  assert.equal(mark(), first);
  write('picture.png', 'blue');
  assert.notEqual(mark(), first);
});

test('runs that want one template at once fill it once, and a failed fill keeps nothing', async (t) => {
  const mark = randomUUID();
  const fail = t.mock.fn(() => Promise.reject(new Error('The seed was refused')));
  await assert.rejects(keptTemplate({ mark, fill: fail }), /refused/);
  assert.equal(await hasDatabase(fail.mock.calls[0].arguments[0]), false);

  const fill = t.mock.fn();
  const [one, other] = await Promise.all([1, 2].map(() => keptTemplate({ mark, fill })));
  t.after(() => dropDatabase(one));
  assert.equal(one, other);
  assert.equal(fill.mock.callCount(), 1);
  assert.equal(await hasDatabase(one), true);
});

test('a new template clears away databases of long ago, but none of a running test', async (t) => {
  const [left, inUse] = [await createThrowaway(), await createThrowaway()];
  await withServer((client) => client.query(`COMMENT ON DATABASE ${left} IS '2020-01-01T00:00Z'`));
  const template = await keptTemplate({ mark: randomUUID(), fill() {} });
  t.after(() => Promise.all([inUse, template].map(dropDatabase)));
  assert.deepEqual([await hasDatabase(left), await hasDatabase(inUse)], [false, true]);
});
