import { offlineManager, snapshotManager } from '@rnmapbox/maps';
import mapValues from 'lodash/mapValues.js';
import noop from 'lodash/noop.js';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { Problem } from '../../domain/Problem.js';
import { estimateBytes } from '../../domain/regions/tilePacks.js';
import { startMapbox } from './mapbox.js';

const PAUSE_ECHO_MS = 300;
const HOSTED_STYLE = /^(mapbox|https):\/\/\S+$/;

const cornersOf = ([west, south, east, north]) => [
  [east, north],
  [west, south],
];

const countsOf = (status) => ({
  required: status.requiredResourceCount ?? 0,
  completed: status.completedResourceCount ?? 0,
  errored: status.erroredResourceCount ?? 0,
  // Android sends the size as a signed 32-bit number.
  bytes:
    status.completedResourceSize < 0
      ? status.completedResourceSize >>> 0
      : (status.completedResourceSize ?? 0),
});

export function createMapPacks() {
  const listening = new Map();

  function listenersFor(name, { onProgress, onError }) {
    const listeners = [
      (_pack, status) => {
        // The library drops both listeners after `complete`, though more may follow.
        if (status.state === 'complete') {
          queueMicrotask(() => {
            if (listening.get(name) === listeners) offlineManager.subscribe(name, ...listeners);
          });
        }
        onProgress(countsOf(status));
      },
      (_pack, { message }) => onError(new Error(message)),
    ];
    listening.set(name, listeners);
    return listeners;
  }

  const calls = {
    names: async () => (await offlineManager.getPacks()).map((pack) => pack.name),

    async start({ name, styleUrl, bbox, minZoom, maxZoom }, handlers) {
      // Each of these would crash iOS.
      if (!HOSTED_STYLE.test(styleUrl) || !(minZoom <= maxZoom)) throw new Problem('pack_invalid');
      const pack = await offlineManager.getPack(name);
      const listeners = listenersFor(name, handlers);
      if (pack) {
        await offlineManager.subscribe(name, ...listeners);
        await pack.resume();
      } else {
        const options = { name, styleURL: styleUrl, bounds: cornersOf(bbox), minZoom, maxZoom };
        await offlineManager.createPack(options, ...listeners);
      }
    },

    async stop(name) {
      if (!listening.delete(name)) return;
      offlineManager.unsubscribe(name);
      // Android refuses to pause what has ended. A pause also raises an error, which must pass
      // before anyone listens again.
      await (await offlineManager.getPack(name))?.pause().catch(noop);
      await new Promise((resolve) => setTimeout(resolve, PAUSE_ECHO_MS));
    },

    // After this, a download that is still running can no longer be stopped. The library goes on
    // listing a pack that the phone has lost, and only refuses its status.
    async count(name) {
      const pack = await offlineManager.getPack(name);
      return pack ? pack.status().then(countsOf, () => null) : null;
    },

    async remove(name) {
      await calls.stop(name);
      await offlineManager.deletePack(name);
    },

    // `resetDatabase` alone resolves before the packs are gone, and leaves downloads running.
    async removeAll() {
      await Promise.allSettled((await calls.names()).map(calls.remove));
      await offlineManager.resetDatabase();
    },
  };

  // One call at a time, so that a wipe cannot overtake a pack that is being created.
  const oneAtATime = pLimit(1);
  const inTurn =
    (call) =>
    (...values) =>
      oneAtATime(() => startMapbox().then(() => call(...values)));

  return {
    ...mapValues(calls, inTurn),
    estimate: estimateBytes,

    // iOS fetches a style apart from its tiles and never says when it has. Drawing it once does.
    async storeStyle({ styleUrl, bbox }) {
      if (Platform.OS !== 'ios') return;
      await snapshotManager.takeSnap({
        styleURL: styleUrl,
        bounds: cornersOf(bbox),
        width: 256,
        height: 256,
      });
    },
  };
}
