import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { cached, cacheFolder } from './cache.mjs';
import { furnishTown } from './furnishTown.mjs';
import { INVENTED, inventTown } from './inventTown.mjs';
import { readShapes } from './readShapes.mjs';

/**
 * The demo's town, `{ name, pbfPath, center, bbox, regions, objects, hydrants }`: the invented one,
 * or the real one in the .osm.pbf at `extract`.
 */
export async function prepareTown({ extract } = {}) {
  const folder = cacheFolder(
    import.meta.url,
    extract ? [resolve(extract), statSync(extract).mtimeMs] : [],
  );
  const pbfPath = extract ? resolve(extract) : join(folder, 'town.osm.pbf');
  if (!extract) await cached(pbfPath, inventTown);
  const town = await cached(join(folder, 'town.json'), async () =>
    JSON.stringify(furnishTown(await readShapes(pbfPath), extract ? undefined : INVENTED)),
  );
  return { ...JSON.parse(town), pbfPath };
}
