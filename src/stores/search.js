import once from 'lodash/once.js';
import uniqBy from 'lodash/uniqBy.js';
import { settingsIn } from '../../domain/kinds/orgSettings.js';
import { openAddressBook } from '../../domain/search/addressBook.js';
import { indexHydrants } from '../../domain/search/findHydrants.js';
import { indexObjects } from '../../domain/search/findObjects.js';
import { nearestAddress } from '../../domain/search/nearestAddress.js';
import { placeText } from '../../domain/search/placeText.js';
import { untilAborted } from '../services/lifetime.js';
import { breathe, coalesce } from '../services/pacing.js';
import { sameItems } from '../services/sameItems.js';
import { toRecent } from '../services/search/results.js';
import { readOnce } from '../services/storage/readOnce.js';
import { refuseAltered } from '../services/storage/sealedFiles.js';
import { createStore, onChange } from './store.js';

const MOST_RECENT = 10;

/**
 * Indexes `size` records at a time, with a pause for the screen between them. Each index holds its
 * `records`, and one of those `before` is kept if they have not changed.
 */
async function indexInSlices(records, index, size, before) {
  const indexes = [];
  for (let from = 0; from < records.length; from += size) {
    const [slice, old] = [records.slice(from, from + size), before[indexes.length]];
    if (old && sameItems(slice, old.records)) indexes.push(old);
    else {
      if (from) await breathe();
      indexes.push(index(slice));
    }
  }
  return indexes;
}

/** The indexes that search reads. None is built before it is asked for, so start-up pays nothing. */
export function createSearchStore({
  device,
  log,
  api,
  signal,
  prefs,
  records,
  position,
  camera,
  mapData,
}) {
  const readBooks = readOnce(
    { log, signal },
    async (path) => {
      await refuseAltered(device.files, path);
      return openAddressBook(await device.files.readText(path));
    },
    mapData.actions.reportDamaged,
  );
  let searchers = 0;

  const followFiles = once(() =>
    untilAborted(signal, onChange(mapData, ['addressFiles'], loadBooks)),
  );
  const loadBooks = coalesce(async () => {
    followFiles();
    const books = await readBooks(mapData.getState().addressFiles);
    if (!sameItems(books, search.getState().books)) search.setState({ books });
  });

  const prepare = coalesce(async () => {
    await loadBooks();
    const { objects, hydrants, orgSettings, loaded } = records.getState();
    const before = search.getState();
    search.setState({ objects: await indexInSlices(objects, indexObjects, 1000, before.objects) });
    search.setState({
      hydrants: await indexInSlices(hydrants, indexHydrants, 10_000, before.hydrants),
      grid: settingsIn(orgSettings).grid,
      ready: Boolean(loaded.objects && loaded.hydrants),
    });
  });

  function saveRecent(recent) {
    search.setState({ recent });
    prefs.set('recentSearches', recent);
  }

  const search = createStore(
    {
      books: [],
      objects: [],
      hydrants: [],
      grid: null,
      ready: false,
      recent: prefs.get('recentSearches'),
    },
    (_set, get) => ({
      /** Builds the indexes, and keeps them up to date until the returned function is called. */
      keepReady() {
        searchers++;
        prepare();
        return () => {
          searchers--;
        };
      },

      /** What "nearer" is measured from: the user, or else what the map shows. */
      origin: () => position.getState().fix ?? camera.actions.focus(),

      /** The server's results. The device's own stand without them, so a failure gives none. */
      geocode(q, { lat, lon }, requestSignal) {
        // A kilometre is enough to rank by, and tells the server no more than that.
        const query = { q, lat: lat.toFixed(2), lon: lon.toFixed(2) };
        return api
          .get('/geocode', { query, signal: requestSignal })
          .then(({ results }) => results ?? [])
          .catch(() => []);
      },

      async nearestAddress(point) {
        await loadBooks();
        return nearestAddress(get().books, point);
      },

      /** Places dispatch's words as the server does: `{ place, object, candidates }`. */
      async placeText(text) {
        await prepare();
        return placeText(get(), text, search.actions.origin());
      },

      remember(result) {
        const all = uniqBy(
          [toRecent(result), ...get().recent],
          ({ id, label, lat, lon }) => id ?? `${label} ${lat} ${lon}`,
        );
        saveRecent(all.slice(0, MOST_RECENT));
      },
      forget: () => saveRecent([]),
    }),
  );

  untilAborted(
    signal,
    onChange(
      records,
      ['objects', 'hydrants', 'orgSettings', 'loaded'],
      () => searchers && prepare(),
    ),
  );
  return search;
}
