import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import at from 'lodash/at.js';
import { anIncident, minutesAgo } from '../../../backend/test/support/samples.js';
import { plumeContours, releaseOf } from '../../../domain/plume.js';
import { circleAround } from '../../../domain/situation/shapes.js';
import { SAMPLES } from '../../app/core/samples.mjs';
import { openScene } from './scene.mjs';

export function fieldsContract(backend) {
  /** Pushes each of `edits` on a new record's first version, alone or as the whole record. */
  async function editAtOnce(collection, edits, { whole } = {}) {
    const { commander, incident } = await openScene(backend);
    const id = randomUUID();
    const first = { ...SAMPLES[collection], status: 'active', id, incidentId: incident.id };
    const push = async (edit) => (await commander.push({ [collection]: [edit] }))[0];
    const { version: baseVersion } = await push({ ...first, updatedAt: minutesAgo(60) });
    const statuses = [];
    for (const [minutes, fields] of edits) {
      const edit = { ...(whole && first), ...fields, id, baseVersion };
      statuses.push((await push({ ...edit, updatedAt: minutesAgo(minutes) })).status);
    }
    const all = (await commander.pull())[collection];
    const copies = all.filter(({ conflictOf }) => conflictOf === id);
    return { statuses, copies, current: all.find((record) => record.id === id) };
  }

  for (const whole of [false, true]) {
    const sent = whole ? 'whole records' : 'changed fields';

    test(`a closed incident stays closed under another keyword, as ${sent}`, async () => {
      const edits = [
        [9, { status: 'closed' }],
        [5, { keyword: 'F3' }],
        [20, { title: 'Barn' }],
      ];
      const { statuses, current, copies } = await editAtOnce('incidents', edits, { whole });
      assert.deepEqual([statuses, copies], [['applied', 'applied', 'applied'], []]);
      assert.deepEqual(at(current, 'status', 'keyword', 'title'), ['closed', 'F3', 'Barn']);
      assert.ok(current.closedAt < minutesAgo(8) && current.updatedAt > minutesAgo(8));
    });

    test(`a position is one field, and only it is disputed, as ${sent}`, async () => {
      const edits = [
        [9, { lat: 49, label: 'Engine 7' }],
        [5, { lon: 8 }],
      ];
      const { current, copies } = await editAtOnce('symbols', edits, { whole });
      assert.deepEqual(at(current, 'lat', 'lon', 'label'), [48.1, 8, 'Engine 7']);
      assert.deepEqual(at(copies[0], 'lat', 'lon', 'conflictFields'), [49, 7.8, ['lat', 'lon']]);
    });

    test(`a circle keeps its radius and its colour apart, as ${sent}`, async () => {
      const [wider, moved] = [
        circleAround(SAMPLES.symbols, 200),
        circleAround({ lat: 1, lon: 1 }, 50),
      ];
      const edits = [
        [9, wider],
        [7, { color: 'blue' }],
        [5, { geometry: moved.geometry }],
      ];
      const { statuses, current } = await editAtOnce('drawings', edits, { whole });
      assert.deepEqual(statuses, ['applied', 'applied', 'conflict']);
      assert.deepEqual(at(current, 'geometry', 'radiusM', 'color'), [moved.geometry, 50, 'blue']);
    });

    test(`a plume's contours follow from its merged inputs, as ${sent}`, async () => {
      const run = (fields) => ({
        ...fields,
        contours: plumeContours(releaseOf({ ...SAMPLES.plumes, ...fields })),
      });
      const edits = [
        [9, run({ windDirDeg: 90 })],
        [5, run({ rateGs: 500 })],
      ];
      const { current, copies } = await editAtOnce('plumes', edits, { whole });
      const { contours } = run({ windDirDeg: 90, rateGs: 500 });
      assert.deepEqual([current.contours, copies], [contours, []]);
    });
  }

  test('an address loses together with the position that it came with', async () => {
    const { current, copies } = await editAtOnce('incidents', [
      [5, { lat: 48.2, lon: 7.8 }],
      [9, { lat: 49, lon: 9, address: 'Quay 1' }],
    ]);
    assert.deepEqual([current.lat, current.address, copies[0].address], [48.2, '', 'Quay 1']);
  });

  test('an older closing loses to a later reopening, though the status is as it saw it', async () => {
    const { edit, state } = await openScene(backend);
    const { version } = await edit({ status: 'closed', updatedAt: minutesAgo(6) });
    await edit({ status: 'active', baseVersion: version, updatedAt: minutesAgo(5) });
    await edit({ status: 'closed', was: { status: 'active' }, updatedAt: minutesAgo(9) });
    const { current, copies } = await state();
    assert.deepEqual(
      [current.status, current.closedAt, copies[0].status],
      ['active', null, 'closed'],
    );
  });

  test('each edit of an unknown collection is refused, and blocks no other', async () => {
    const { commander } = await openScene(backend);
    const sent = {
      sirens: [{ id: randomUUID() }, 7],
      constructor: [{}],
      incidents: [anIncident()],
    };
    const { results } = (await commander.post('/sync', sent)).body;
    assert.deepEqual(
      results.map(({ status, reason }) => reason ?? status),
      ['applied', ...Array(3).fill('unknown_collection')],
    );
  });
}
