import assert from 'node:assert/strict';
import { validate } from '@mapbox/mapbox-gl-style-spec';
import { groupsOf } from '../../src/services/map/descriptions.js';

const TYPES = ['circle', 'fill', 'line', 'raster', 'symbol'];
const hasText = (layer) => Boolean(layer.layout?.['text-field']);

/** Holds a description to Mapbox's style specification and to what the phone's map view needs. */
export function assertValidLayer({ sources, layers }) {
  const glyphs = 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf';
  const faults = validate(JSON.stringify({ version: 8, glyphs, sources, layers }));
  assert.deepEqual(
    faults.map((fault) => fault.message),
    [],
  );

  const groups = groupsOf([{ sources, layers }]);
  assert.deepEqual(
    groups.flatMap((group) => group.layers.map(({ id }) => id)),
    layers.map(({ id }) => id),
    'The layers of one source must stand together',
  );
  for (const { id, layers: own } of groups) {
    // An icon that is fitted to a text is only that text's ground.
    const hasIcons = own.some(({ layout }) => layout?.['icon-image'] && !layout['icon-text-fit']);
    assert.ok(!(hasIcons && own.some(hasText)), `${id}: a missing font would hide its icons too`);
  }
  for (const { id, type, filter, layout, paint } of layers) {
    assert.ok(TYPES.includes(type), `${id}: the map views draw no ${type} layer`);
    assert.ok(!layout?.['text-font'], `${id}: the map view chooses the font`);
    assert.ok(
      filter === undefined ||
        (Array.isArray(filter) && filter.length > 1 && filter[0] !== 'literal'),
      `${id}: iOS breaks on a constant filter`,
    );
    for (const [name, value] of Object.entries({ ...layout, ...paint })) {
      assert.ok(value !== undefined && value !== null, `${id}: an unset ${name} can crash Android`);
    }
  }
}
