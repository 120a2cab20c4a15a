import { isoNow } from '../isoNow.js';
import { areaOf, bytesOf, isWhole, packsOf, regionIdOf } from './packs.js';

/** What the ledger says of an area once all of it is on the device. */
export const heldArea = (area, bytes, clock) => ({
  ...areaOf(area),
  bytes,
  downloadedAt: isoNow(clock),
});

/**
 * Makes the ledger agree with the packs that are really there. A region that has lost a pack goes
 * back into the queue, and whole packs that the ledger has forgotten are taken up again.
 */
export async function takeInventory({ device, records }, ledger) {
  const { mapPacks, config, clock } = device;
  const present = new Set(await mapPacks.names());

  async function verifiedBytes(id, area) {
    const names = packsOf(id, area, config.mapStyles).map(({ name }) => name);
    if (!names.every((name) => present.has(name))) return null;
    const counts = await Promise.all(names.map((name) => mapPacks.count(name)));
    return counts.every(isWhole) ? bytesOf(counts) : null;
  }

  const { entries } = ledger.getState();
  const { want, note } = ledger.actions;
  for (const [id, { held }] of Object.entries(entries)) {
    if (held && (await verifiedBytes(id, held)) === null) note(id, { held: null });
  }
  for (const region of records.getState().regions.filter(({ id }) => !entries[id])) {
    const bytes = await verifiedBytes(region.id, region);
    if (bytes !== null) want(region.id, { held: heldArea(region, bytes, clock) });
  }
}

/** Removes each pack that no wanted region holds or is waiting for. */
export async function removeUnusedPacks({ device, records, signal }, ledger) {
  function isUnused(name) {
    const id = regionIdOf(name);
    const { find } = records.actions;
    const { complete } = records.getState();
    const [region, entry] = [find('regions', id), ledger.getState().entries[id]];
    // Until all records are there, an unknown region may only be one that has not arrived.
    if (!region && !complete) return false;
    const areas = entry ? [entry.held, region].filter(Boolean) : [];
    return !areas.some((area) =>
      packsOf(id, area, device.config.mapStyles).some((pack) => pack.name === name),
    );
  }
  for (const name of await device.mapPacks.names()) {
    if (!signal.aborted && isUnused(name)) await device.mapPacks.remove(name);
  }
}
