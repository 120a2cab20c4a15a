import { Problem } from '../../../domain/Problem.js';
import { loadGraph } from '../../../domain/routing/graphFile.js';

const FOLDER = 'mapData';
const ROUTES = { roads: '/route', addresses: '/addresses' };

// A name says all that is known of a file, so the folder needs no ledger beside it.
const pathOf = (regionId, kind, sha256) => `${FOLDER}/${regionId}.${sha256}.${kind}`;

function describePath(path) {
  const [regionId, sha256, kind] = path.slice(FOLDER.length + 1).split('.');
  return { path, regionId, sha256, kind };
}

/** The two files that a region's `mapData` record offers, each ready to hand to `transfers`. */
export const offeredFiles = (cut) =>
  Object.entries(ROUTES).map(([kind, route]) => ({
    ...describePath(pathOf(cut.id, kind, cut[kind].sha256)),
    blob: cut[kind],
    route,
    query: { region: cut.id },
  }));

export async function listStoredFiles({ files }) {
  const paths = (await files.list(FOLDER)).sort().map((name) => `${FOLDER}/${name}`);
  return Promise.all(
    paths.map(async (path) => ({ ...describePath(path), sizeBytes: await files.size(path) })),
  );
}

export async function readGraph({ files, digest }, path) {
  const bytes = await files.read(path);
  if ((await digest(bytes)) !== describePath(path).sha256) throw new Problem('roads_damaged');
  return loadGraph(bytes);
}

export const isStored = (stored, { path, blob }) =>
  stored.some((file) => file.path === path && file.sizeBytes === blob.sizeBytes);

/** Removes the files of unwanted regions, and older ones once their successor is whole. */
export async function sweepFiles({ device, transfers }, wantedIds, offered) {
  const stored = await listStoredFiles(device);
  const begun = (await transfers.unfinished(FOLDER)).map((name) =>
    describePath(`${FOLDER}/${name}`),
  );
  for (const { path, regionId, kind } of [...stored, ...begun]) {
    const newest = offered.find((file) => file.regionId === regionId && file.kind === kind);
    const replaced = newest && newest.path !== path && isStored(stored, newest);
    if (replaced || !wantedIds.includes(regionId)) await transfers.discard(path);
  }
}
