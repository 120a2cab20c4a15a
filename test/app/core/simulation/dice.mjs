import fc from 'fast-check';

const THROWS = 3000;

export function createDice(seed) {
  const throws = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: THROWS });
  let next = 0;
  const below = (limit) => throws[next++ % THROWS] % limit;
  return { below, pick: (options) => options[below(options.length)] };
}
