import memoize from 'lodash/memoize.js';

/** Remembers what `compute` gave for a record for as long as that version of the record is held. */
export const oncePerRecord = (compute) => Object.assign(memoize(compute), { cache: new WeakMap() });
