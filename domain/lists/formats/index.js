// Loaded on demand, with the libraries behind it, so that the app starts without them.
import sumBy from 'lodash/sumBy.js';
import { fileOfBytes, openArchive } from '../../archive.js';
import { isZip, unsupported } from '../../library/fileTypes.js';
import { Problem } from '../../Problem.js';
import { refusal } from '../messages.js';
import { readShapefile } from './shapefile.js';
import { readWorkbook } from './workbook.js';
import { checkXmlSize, readXml } from './xml.js';

async function readEach(files, read) {
  const sheets = [];
  for (const file of files) sheets.push({ name: file.path.slice(0, -4), ...(await read(file)) });
  return sheets;
}

async function readArchive(bytes, limit) {
  const files = await openArchive(fileOfBytes(bytes), limit);
  const ending = (end) => files.filter(({ path }) => path.toLowerCase().endsWith(end));
  if (ending('xl/workbook.xml').length) return readWorkbook(files);
  if (ending('.shp').length) return readEach(ending('.shp'), (file) => readShapefile(file, files));
  // A KMZ's main file may only link to others in the archive. No link leads out of it.
  const documents = ending('.kml');
  if (!documents.length) throw unsupported();
  checkXmlSize(sumBy(documents, 'sizeBytes'));
  return readEach(documents, async ({ read }) => ({ features: readXml(await read()) }));
}

/**
 * The sheets of an XLSX file as `[{ name, cells }]`, or the layers of a KML, KMZ or GPX file or
 * of zipped shapefiles as `[{ name, features, epsg }]`.
 */
export async function readSheets(bytes, limit) {
  try {
    return isZip(bytes)
      ? await readArchive(bytes, limit)
      : [{ name: '', features: readXml(bytes) }];
  } catch (error) {
    throw error instanceof Problem ? error : refusal('list_damaged');
  }
}
