import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { OBSTACLE_COLLECTIONS, obstaclesAmong } from '../../../domain/obstacles.js';
import { drawing, GEOMETRY_OF_KIND, tacticalSymbol } from '../../../domain/schemas/incidents.js';
import { describeItem } from '../../../domain/situation/describe.js';
import { exportSituation } from '../../../domain/situation/exportSituation.js';
import { dragHandle, handlesOf } from '../../../domain/situation/handles.js';
import { collectionOf, geometryFor } from '../../../domain/situation/shapes.js';
import { createText } from '../../../src/locales/index.js';
import { differencesOf } from '../../../src/services/incidents/conflicts.js';
import { conflictMap } from '../../../src/services/incidents/conflictLayer.js';
import { itemAt } from '../../../src/services/incidents/itemAt.js';
import { createFeatureMaker } from '../../../src/services/incidents/situationFeatures.js';
import { hazardsAlong } from '../../../src/services/route/hazardsOnRoute.js';

const HERE = { lat: 48, lon: 9 };
const view = { center: HERE, zoom: 16, bearing: 0, width: 400, height: 800 };
const text = createText({ language: 'en', units: 'metric' });
const look = {
  night: false,
  featuresOf: createFeatureMaker({ format: text.format, night: false }),
};
const incident = { id: randomUUID(), title: 'Unplaced', status: 'active', lat: null, lon: null };

// So few spots that points often coincide.
const spot = fc.constantFrom(HERE, { lat: 48.001, lon: 9 }, { lat: 48, lon: 9.001 });
const word = fc.constantFrom('', 'constructor', '__proto__', '#f00', '{{x}}');
const accepted = (schema, fields) =>
  fields.map((each) => schema.safeParse({ ...each, incidentId: incident.id }).data).filter(Boolean);

const item = fc.oneof(
  accepted(
    drawing,
    fc
      .record({
        kind: fc.constantFrom(...Object.keys(GEOMETRY_OF_KIND)),
        points: fc.array(spot, { minLength: 2, maxLength: 4 }),
        color: word,
        text: fc.option(word),
        radiusM: fc.constantFrom(undefined, null, 50),
      })
      .map((fields) => ({ ...fields, geometry: geometryFor(fields.kind, fields.points) })),
  ),
  accepted(
    tacticalSymbol,
    fc
      .record({ symbolCode: word, label: word, rotationDeg: fc.constantFrom(undefined, -360, 45) })
      .map((fields) => ({ ...fields, ...HERE })),
  ),
);

test('whatever item the server accepts from a script can be drawn, worded, dragged and driven past', () => {
  fc.assert(
    fc.property(item, (fields) => {
      const one = { ...fields, id: 'one' };
      const collection = collectionOf(one);
      const sides = [one, { ...one, deleted: true }];
      const results = [
        describeItem(one, text),
        conflictMap(collection, sides, look),
        differencesOf(collection, sides, text),
        itemAt([one], view, HERE),
        handlesOf(one, view).map((handle) => [
          handle,
          dragHandle(one, handle, { x: 9, y: 9 }, view),
        ]),
        exportSituation({ incident, parts: [{ collection, record: one }] }),
        hazardsAlong(
          [{ lat: 47.99, lon: 9 }, HERE],
          obstaclesAmong(
            {
              ...Object.fromEntries(OBSTACLE_COLLECTIONS.map((name) => [name, []])),
              incidents: [incident],
              [collection]: [one],
            },
            0,
          ),
        ),
      ];
      const written = JSON.stringify(results, (_, value) =>
        typeof value === 'number' ? String(value) : value,
      );
      assert.doesNotMatch(written, /NaN|Infinity|undefined|\[object/);
    }),
    { seed: 1, numRuns: 400 },
  );
});
