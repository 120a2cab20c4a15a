import difference from 'lodash/difference.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';

export const extensionOf = (path) => path.slice(path.lastIndexOf('.') + 1);

/** A file's name starts with the id of the item that it belongs to. */
export const itemIdOf = (path) => path.split('/').at(-1).split(/[._]/)[0];

/**
 * What is known of one kind's files. A finished file has `sizeBytes`. An unfinished one may have
 * its `progress`, the `furthest` fraction it has reached, and the `error` of its failed `tries`.
 */
export function createFileIndex() {
  const filesById = new Map();
  const stocks = new Map();

  const get = (path) => filesById.get(itemIdOf(path))?.get(path) ?? { sizeBytes: null };
  const pathsOf = (id) => [...(filesById.get(id)?.keys() ?? [])];
  const isFinished = (path) => get(path).sizeBytes !== null;
  const isWhole = ({ path, sizeBytes }) =>
    sizeBytes === undefined ? isFinished(path) : get(path).sizeBytes === sizeBytes;

  function compare(item) {
    const wanted = item.files.map(({ path }) => path);
    const older = pathsOf(item.id).filter((path) => isFinished(path) && !wanted.includes(path));
    return {
      item,
      missing: item.files.filter((file) => !isWhole(file)),
      whole: item.files.filter(isWhole).map(({ path }) => path),
      older,
    };
  }

  /**
   * An item's `missing` files, and the paths of its `whole` ones and of its `older` versions.
   * It is the same object until one of them changes.
   */
  function stockOf(item) {
    if (stocks.get(item.id)?.item !== item) stocks.set(item.id, compare(item));
    return stocks.get(item.id);
  }

  function pathsInUse(item) {
    const { missing, whole, older } = stockOf(item);
    if (missing.length === 0) return whole;
    const begun = missing.map(({ path }) => path).filter((path) => !isFinished(path));
    return [...whole, ...begun, ...(item.fallback ?? older)];
  }

  function bytesLeftOf({ path, sizeBytes, likelyBytes = 0 }) {
    const { bytes = 0, fraction = 0 } = get(path).progress ?? {};
    return sizeBytes ? sizeBytes - bytes : likelyBytes * (1 - fraction);
  }

  return {
    stockOf,
    ids: () => [...filesById.keys()],
    get,
    pathsOf,
    isFinished,

    note(path, facts) {
      const [id, before] = [itemIdOf(path), get(path)];
      filesById.set(id, (filesById.get(id) ?? new Map()).set(path, { ...before, ...facts }));
      if (get(path).sizeBytes !== before.sizeBytes) stocks.delete(id);
    },

    forget(path) {
      const id = itemIdOf(path);
      filesById.get(id)?.delete(path);
      if (pathsOf(id).length === 0) filesById.delete(id);
      stocks.delete(id);
    },

    servingOf(item) {
      const { whole, older } = compare(item);
      return uniqBy([...whole, ...older], extensionOf);
    },

    unusedOf: (id, item) => difference(pathsOf(id), item && !item.offered ? pathsInUse(item) : []),

    bytesOf: (item) => ({
      totalBytes: sumBy(item.files, (file) => file.sizeBytes ?? file.likelyBytes ?? 0),
      missingBytes: sumBy(stockOf(item).missing, bytesLeftOf),
    }),
  };
}
