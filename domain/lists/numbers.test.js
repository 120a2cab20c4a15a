import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFlow } from './numbers.js';

test('a flow takes the unit that follows its number, and of a range the lower end', () => {
  const flows = {
    '96 m³/h (1600 l/min)': 1600,
    '800l/min': 800,
    '800-1200': 800,
    '48 – 96 m3/h': 800,
    '2x800 l/min': NaN,
    '2019-05-03': NaN,
    '-1': NaN,
    '100 m³': NaN,
  };
  for (const [cell, lpm] of Object.entries(flows)) assert.equal(readFlow(cell, 'lpm'), lpm, cell);
});
