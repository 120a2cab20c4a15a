import { control, tap } from './actions.mjs';

/** Takes the map's offer, and waits until maps, roads, addresses and documents are on the device. */
export async function getReady(page) {
  await tap(page, /^(Get ready for offline use|Für offline vorbereiten)$/);
  await control(page, /^(Ready for offline use|Offline einsatzbereit)$/).waitFor({
    timeout: 120_000,
  });
}
