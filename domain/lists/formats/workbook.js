import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

const NEEDED = /^xl\/.*\.(xml|rels)$/;

const textOf = (value) =>
  value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');

/** The sheets of an XLSX file, as `[{ name, cells }]`, from the files in its archive. */
export async function readWorkbook(files) {
  const parts = {};
  for (const { path, read } of files) if (NEEDED.test(path)) parts[path] = await read();
  // The library inflates a part of over 512 kB in a Worker, which a phone lacks.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    cells: data.map((row) => row.map(textOf)),
  }));
}
