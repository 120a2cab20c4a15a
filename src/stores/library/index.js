import { createDocumentFiles } from './documentFiles.js';
import { createDocumentLayers } from './documentLayers.js';
import { createDocumentSearch } from './documentSearch.js';
import { createLibraryEdits } from './libraryEdits.js';
import { createShelf } from './shelf.js';

export function createLibraryStores(account) {
  const documentFiles = createDocumentFiles(account);
  const services = { ...account, documentFiles };
  return {
    documentFiles,
    documentLayers: createDocumentLayers(services),
    documentSearch: createDocumentSearch(services),
    libraryEdits: createLibraryEdits(services),
    shelf: createShelf(services),
  };
}
