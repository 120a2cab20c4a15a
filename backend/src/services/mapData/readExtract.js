import { createCollector } from '../../../../domain/routing/osm/collector.js';
import { pbfBlocks } from './pbfBlocks.js';

/** Reads the roads and addresses of an .osm.pbf file in one pass. */
export async function readExtract(path, onProgress) {
  const collector = createCollector();
  for await (const { items, fraction } of pbfBlocks(path)) {
    for (const item of items) collector.add(item);
    onProgress?.(fraction);
  }
  return collector.finish();
}
