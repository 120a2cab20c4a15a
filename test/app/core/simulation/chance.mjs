// Imported before all else, since lodash keeps the `Math.random` that it finds when it loads.
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { createDice } from './dice.mjs';

let dice = createDice(0);

Math.random = () => dice.below(2 ** 32) / 2 ** 32;
crypto.randomUUID = () => dice.uuid();
syncBuiltinESMExports();

/** From now on, this thread's random numbers and ids follow from `seed`. */
export function seedChance(seed) {
  dice = createDice(`chance ${seed}`);
}
