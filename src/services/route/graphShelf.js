import { Problem } from '../../../domain/Problem.js';
import { loadGraph } from '../../../domain/routing/graphFile.js';
import { describePath } from './regionFiles.js';

/** Returns the function that gives the graphs of road files, reading and checking each file once. */
export function createGraphShelf({ device, log, signal }, onUnusable) {
  let shelf = new Map();

  async function read(path) {
    try {
      const bytes = await device.files.read(path);
      const intact = (await device.digest(bytes)) === describePath(path).sha256;
      if (!intact) throw new Problem('roads_damaged');
      return loadGraph(bytes);
    } catch (error) {
      shelf.delete(path);
      if (signal.aborted) return null;
      log.error('a road file is unreadable', error);
      onUnusable(path, error);
      return null;
    }
  }

  return async function readGraphs(paths) {
    shelf = new Map(paths.map((path) => [path, shelf.get(path) ?? read(path)]));
    return (await Promise.all(shelf.values())).filter(Boolean);
  };
}
