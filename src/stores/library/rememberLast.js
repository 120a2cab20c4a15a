import { sameItems } from '../../services/sameItems.js';

/** Calls `make` again only when one of its arguments is another than last time. */
export function rememberLast(make) {
  let last;
  return (...inputs) => {
    if (!last || !sameItems(last.inputs, inputs)) {
      last = { inputs, value: make(...inputs) };
    }
    return last.value;
  };
}
