/**
 * Takes any implementation of `device.mapPacks` through a pack's life and returns what it saw. It
 * uses nothing from outside itself, so that a test can send it into the browser.
 */
export async function observeMapPacks(mapPacks, styleUrl, [west, south]) {
  const packAt = (name, east) => ({
    name,
    styleUrl,
    bbox: [west, south, west + east, south + 0.004],
    minZoom: 14,
    maxZoom: 16,
  });
  const [small, large] = [packAt('small', 0.004), packAt('large', 0.02)];
  const isWhole = (counts) =>
    counts?.required > 0 &&
    counts.completed === counts.required &&
    counts.errored === 0 &&
    counts.bytes > 0;
  const errors = [];
  const download = (pack) =>
    new Promise((resolve, reject) => {
      const onProgress = (counts) => isWhole(counts) && resolve(counts);
      mapPacks
        .start(pack, { onProgress, onError: (error) => errors.push(error.message) })
        .catch(reject);
    });
  const names = async () => (await mapPacks.names()).sort();
  const seen = { atFirst: await names(), countOfUnknown: await mapPacks.count('small') };

  await mapPacks.stop('small');
  await mapPacks.remove('small');
  const reported = await download(small);
  await mapPacks.storeStyle(small);
  seen.countAgreesWithProgress =
    JSON.stringify(await mapPacks.count('small')) === JSON.stringify(reported);

  await mapPacks.start(large, { onProgress() {}, onError: (error) => errors.push(error.message) });
  await mapPacks.stop('large');
  await download(large);
  seen.afterResuming = await names();

  await mapPacks.remove('large');
  seen.afterRemoving = await names();
  seen.overlappedPackIsWhole = isWhole(await mapPacks.count('small'));

  download(large);
  await mapPacks.removeAll();
  seen.afterWipe = await names();

  const { least, likely, most } = mapPacks.estimate(large);
  return { ...seen, estimateIsInOrder: least > 0 && least <= likely && likely <= most, errors };
}

export const EXPECTED_OF_MAP_PACKS = {
  atFirst: [],
  countOfUnknown: null,
  countAgreesWithProgress: true,
  afterResuming: ['large', 'small'],
  afterRemoving: ['small'],
  overlappedPackIsWhole: true,
  afterWipe: [],
  estimateIsInOrder: true,
  errors: [],
};
