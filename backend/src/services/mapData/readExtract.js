import { createCollector } from '../../../../domain/routing/osm/collector.js';
import { pbfBlocks } from './pbfBlocks.js';

/** Reads the roads and addresses of an .osm.pbf file in one pass. */
export async function readExtract(path, onProgress) {
  const collector = createCollector();
  let box;
  for await (const block of pbfBlocks(path)) {
    for (const item of block.items) collector.add(item);
    onProgress?.(block.fraction);
    ({ box } = block);
  }
  return { ...collector.finish(), box };
}
