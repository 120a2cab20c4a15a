import { hash } from 'node:crypto';

export function createDice(seed) {
  let thrown = 0;
  const below = (limit) => hash('md5', `${seed} ${thrown++}`, 'buffer').readUInt32LE() % limit;
  return { below, pick: (options) => options[below(options.length)] };
}
