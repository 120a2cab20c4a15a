const PAGE_BITS = 13;
const PAGE_ROWS = 1 << PAGE_BITS;

/**
 * A list of `{ street, number, postcode, town, lat, lon }`. A county has millions, which as objects
 * would fill most of the heap, so they lie in pages of typed arrays and `at(row)` makes a copy.
 */
export function createAddressTable() {
  const [pages, texts, codes] = [[], [], new Map()];

  function codeOf(text) {
    let code = codes.get(text);
    if (code === undefined) codes.set(text, (code = texts.push(text) - 1));
    return code;
  }

  function put(row, { street, number, postcode, town, lat, lon }) {
    const { words, degrees } = (pages[row >> PAGE_BITS] ??= {
      words: new Uint32Array(4 * PAGE_ROWS),
      degrees: new Float64Array(2 * PAGE_ROWS),
    });
    const slot = row % PAGE_ROWS;
    words[4 * slot] = codeOf(street);
    words[4 * slot + 1] = codeOf(number);
    words[4 * slot + 2] = codeOf(postcode);
    words[4 * slot + 3] = codeOf(town);
    degrees[2 * slot] = lat;
    degrees[2 * slot + 1] = lon;
  }

  function at(row) {
    const { words, degrees } = pages[row >> PAGE_BITS];
    const slot = row % PAGE_ROWS;
    return {
      street: texts[words[4 * slot]],
      number: texts[words[4 * slot + 1]],
      postcode: texts[words[4 * slot + 2]],
      town: texts[words[4 * slot + 3]],
      lat: degrees[2 * slot],
      lon: degrees[2 * slot + 1],
    };
  }

  const table = {
    length: 0,
    at,
    put,
    push: (address) => put(table.length++, address),
    forEach(visit) {
      for (let row = 0; row < table.length; row++) visit(at(row), row);
    },
    filter(test) {
      const kept = createAddressTable();
      table.forEach((address) => test(address) && kept.push(address));
      return kept;
    },
    *[Symbol.iterator]() {
      for (let row = 0; row < table.length; row++) yield at(row);
    },
  };
  return table;
}

/** Two tables or arrays, read as one. */
export const inRow = (first, second) => ({
  at: (row) => (row < first.length ? first.at(row) : second.at(row - first.length)),
  forEach(visit) {
    first.forEach(visit);
    second.forEach((one, row) => visit(one, first.length + row));
  },
});

/** The rows of a table or an array, by `keyOf` each. */
export function rowsBy(table, keyOf) {
  const groups = new Map();
  table.forEach((one, row) => {
    const key = keyOf(one);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  });
  return groups;
}
