import { hash } from 'node:crypto';
import range from 'lodash/range.js';

export function createDice(seed) {
  let thrown = 0;
  const roll = (encoding) => hash('md5', `${seed} ${thrown++}`, encoding);
  const below = (limit) => roll('buffer').readUInt32LE() % limit;
  return {
    below,
    pick: (options) => options[below(options.length)],
    uuid: () => roll('hex').replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}

export function seedsFrom(count) {
  const first = Number(process.env.SYNC_FIRST_SEED ?? 1);
  return range(first, first + Number(count));
}
