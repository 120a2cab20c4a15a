import { hash } from 'node:crypto';
import range from 'lodash/range.js';

export function createDice(seed) {
  let thrown = 0;
  const below = (limit) => hash('md5', `${seed} ${thrown++}`, 'buffer').readUInt32LE() % limit;
  return { below, pick: (options) => options[below(options.length)] };
}

export function seedsFrom(count) {
  const first = Number(process.env.SYNC_FIRST_SEED ?? 1);
  return range(first, first + Number(count));
}
