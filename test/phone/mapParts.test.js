import './support/natives.js';
import { ROLES } from '../../domain/roles.js';
import { createText } from '../../src/locales/index.js';
import { LAYERS } from '../../src/screens/map/layers.js';
import { TOOLS } from '../../src/screens/map/tools.js';

const namesIn = (table, test) => Object.keys(table).filter((name) => test(table[name]));

test.each(['en', 'de'])('every switch and button of the map has its words in %s', (language) => {
  const { t } = createText({ language, units: 'metric' });
  const keys = [
    ...namesIn(LAYERS, ({ row, Row }) => row && !Row).map((name) => `layers.${name}`),
    ...namesIn(TOOLS, ({ button }) => button).map((name) => `map.bar.${name}`),
  ];
  expect(keys.filter((key) => t(key) === key)).toEqual([]);
});

test('every switch has a row, every tool a sheet, and every button a role that exists', () => {
  expect(namesIn(LAYERS, (layer) => 'on' in layer && !(layer.row && layer.icon))).toEqual([]);
  expect(namesIn(TOOLS, ({ Sheet }) => !Sheet)).toEqual([]);
  expect(namesIn(TOOLS, ({ button }) => button && !ROLES.includes(button.role))).toEqual([]);
});
