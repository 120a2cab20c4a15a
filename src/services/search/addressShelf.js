import { openAddressBook } from '../../../domain/search/addressBook.js';

/** Reads the downloaded regions' address files, each once. A damaged one is fetched again. */
export function createAddressShelf({ device, log, mapData, signal }) {
  let shelf = new Map();

  async function read(path) {
    try {
      return openAddressBook(await device.files.readText(path));
    } catch (error) {
      shelf.delete(path);
      if (signal.aborted) return null;
      log.error('an address file is unreadable', error);
      // Fetching a file of another version again would only bring the same file.
      if (error.code !== 'address_index_version') mapData.getState().reportDamaged(path);
      return null;
    }
  }

  return async function readBooks() {
    const { addressFiles } = mapData.getState();
    shelf = new Map(addressFiles.map((path) => [path, shelf.get(path) ?? read(path)]));
    return (await Promise.all(shelf.values())).filter(Boolean);
  };
}
