import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';
import { memoizeOne } from 'memoize-one';
import { findHits } from '../../../domain/library/hits.js';
import { shownSizeOf } from '../../../domain/library/ringAnnotations.js';
import { createLibrarySearch, indexNames } from '../../../domain/library/searchLibrary.js';
import { snippetOf } from '../../../domain/library/snippet.js';
import { readAnchors } from '../../../domain/library/textFile.js';
import { readerOfFile, readPagePart } from '../../services/library/pageParts.js';
import { createRingedCopies, stopsOf } from '../../services/library/ringedCopies.js';
import { createTextIndex } from '../../services/library/textIndex.js';
import { untilAborted } from '../../services/lifetime.js';
import { itemIdOf } from '../../services/offline/fileIndex.js';
import { coalesce } from '../../services/pacing.js';
import { createStore } from '../store.js';

const PAGES_COMPARED = 8;

/** Search in titles, folders and page texts. It indexes each text as it arrives. */
export function createDocumentSearch({ device, log, signal, records, documentFiles }) {
  const textPathOf = ({ id }) => documentFiles.getState().copies.get(id)?.textPath;
  const ringedCopies = createRingedCopies(device);
  const namesOf = memoizeOne(indexNames);
  const searchOf = memoizeOne((documents, segments) =>
    createLibrarySearch(documents, namesOf(documents), segments, textPathOf),
  );

  /** A newer text may take the file's place at any moment, and a damaged one is fetched again. */
  async function withText(document, work) {
    try {
      return await work(textPathOf(document));
    } catch {
      await documentFiles.actions.repair(document);
      return work(textPathOf(document));
    }
  }

  async function snippetOn(document, page, finders) {
    const text = await withText(document, (path) => readPagePart(device.files, path, page));
    return { page, ...snippetOf(text, finders) };
  }

  function openText(path) {
    const { segments } = store.getState();
    const indexed = segments.some(({ keys }) => keys.includes(path));
    const search = indexed ? searchOf(records.getState().documents, segments) : undefined;
    const read = path && readerOfFile(device.files, path);
    return {
      read,
      hitsOf: (document, query, options) => findHits(read, document, query, { ...options, search }),
    };
  }

  async function markNow(document, query) {
    const copy = documentFiles.getState().copies.get(document.id);
    const { read, hitsOf } = openText(copy.textPath);
    const [found, anchors] = await Promise.all([hitsOf(document, query), readAnchors(read)]);
    const stops = stopsOf(found);
    // On a full disk the plan still opens, at the right page.
    const path = await ringedCopies.borrow(copy.path, anchors, stops).catch((error) => {
      if (error.code !== 'storage_full') log.error('not ringed', error);
      return null;
    });
    return { stops, similar: found.similar, path };
  }

  const unmark = async (marked) => marked?.path && ringedCopies.giveBack(marked.path);

  const store = createStore({ segments: [], indexing: true }, () => ({
    /** `{ everywhere(query), within(document, query) }`, the same until its arguments change. */
    searchOf: (documents = records.getState().documents, segments = store.getState().segments) =>
      searchOf(documents, segments),
    snippetOn,

    /** See `findHits`. It needs the document's text on this device, but not the index. */
    hitsOf: (document, query, options) =>
      withText(document, (path) => openText(path).hitsOf(document, query, options)),

    /**
     * Resolves to `{ stops, similar, path }` for the viewer. `path` is a copy of the PDF with a ring
     * at each stop, if one can be made, and lasts until `unmark`.
     */
    async mark(id, query, wanted) {
      const document = records.actions.find('documents', id);
      const marked = await withText(document, () => markNow(document, query));
      if (wanted?.aborted) await unmark(marked);
      return marked;
    },
    unmark,

    /** Resolves to the `{ width, height }` of each page, if the text at `path` tells them. */
    pageSizesIn: async (path) =>
      (await readAnchors(readerOfFile(device.files, path)))?.pages.map(shownSizeOf),

    /** The index knows no positions, so the page where several terms stand closest is read here. */
    async bestSnippet({ document, page, pages }, finders) {
      const candidates = uniq([page, ...pages]).slice(0, finders.length > 1 ? PAGES_COMPARED : 1);
      const snippets = candidates.map((each) => snippetOn(document, each, finders));
      return maxBy(await Promise.all(snippets), 'fit');
    },
  }));

  const updateIndex = createTextIndex(
    { device, signal, log },
    {
      sizeOf: documentFiles.actions.sizeOf,
      onDamaged: (path) =>
        documentFiles.actions.repair(records.actions.find('documents', itemIdOf(path))),
      onChange: (segments) => store.setState({ segments }),
    },
  );

  let paths;
  const update = coalesce(async () => {
    const taken = paths;
    await updateIndex(taken).catch((error) => signal.aborted || log.error('not indexed', error));
    store.setState({ indexing: taken !== paths });
  });

  function follow({ scanned, copies }) {
    const present = [...copies.values()].flatMap(({ textPath }) => textPath ?? []);
    if (!scanned || isEqual(present, paths)) return;
    paths = present;
    // A new array, because the same segments now answer for other documents.
    store.setState(({ segments }) => ({ indexing: true, segments: [...segments] }));
    update();
  }

  const dropRingedCopies = ({ copies }) =>
    ringedCopies
      .keepOnly((source) => copies.get(itemIdOf(source))?.path === source)
      .catch((error) => log.error('could not remove a ringed copy', error));

  untilAborted(signal, documentFiles.subscribe(follow), documentFiles.subscribe(dropRingedCopies));
  return store;
}
