/** Calls `make` again only when one of its arguments is another than last time. */
export function rememberLast(make) {
  let last;
  return (...inputs) => {
    if (!last?.inputs.every((input, i) => input === inputs[i])) {
      last = { inputs, value: make(...inputs) };
    }
    return last.value;
  };
}
