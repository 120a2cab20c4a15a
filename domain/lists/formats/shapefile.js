import { feature } from '../../geojson.js';
import { refusal } from '../messages.js';
import { systemOfPrj } from '../projections.js';
import { readDbase } from './dbase.js';
import { readShapes } from './shapes.js';

/** The `{ features, epsg }` of a .shp file, with its companions among the archive's `files`. */
export async function readShapefile({ path, read }, files) {
  const stem = path.slice(0, -'shp'.length);
  const companion = (extension) =>
    files.find((file) => file.path.toLowerCase() === stem.toLowerCase() + extension)?.read();
  const textOf = async (extension) => new TextDecoder().decode(await companion(extension)).trim();

  const table = await companion('dbf');
  if (!table) throw refusal('shapefile_incomplete', { name: `${stem}dbf` });
  const rows = readDbase(table, await textOf('cpg'));
  const shapes = readShapes(await read());
  if (shapes.length !== rows.length) throw refusal('list_damaged');
  return {
    features: shapes.map((shape, at) => feature(shape, rows[at])).filter((_, at) => rows[at]),
    epsg: systemOfPrj(await textOf('prj')),
  };
}
