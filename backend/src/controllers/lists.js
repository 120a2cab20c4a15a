import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { DATE_ORDERS } from '../../../domain/days.js';
import { judgeFile, MAX_FILE_BYTES, refuseUnlessList } from '../../../domain/library/fileTypes.js';
import { FLOW_UNITS } from '../../../domain/lists/numbers.js';
import { text } from '../../../domain/schemas/fields.js';
import { HYDRANT_KINDS } from '../../../domain/schemas/places.js';
import { importList } from '../services/lists/importList.js';
import { listSource } from '../services/lists/listSource.js';
import { tooLarge } from '../services/problems.js';
import { piecesOfFile, sizeOfFile } from '../services/uploads.js';
import { workOnFile } from '../services/uploadWork.js';

const options = z
  .object({
    kind: z.enum(HYDRANT_KINDS),
    epsg: z.string().regex(/^\d{4,6}$/),
    swap: z.stringbool(),
    flowUnit: z.enum(Object.keys(FLOW_UNITS)),
    dateOrder: z.enum(DATE_ORDERS),
    sheet: text(300),
  })
  .partial();

/** A list can take minutes to arrive, which must not be taken for an error of the sender's clock. */
export function noteSource(req, res, next) {
  res.locals.source = listSource(req.query, Date.now());
  next();
}

async function bytesOf(req) {
  if ((await sizeOfFile(req)) > MAX_FILE_BYTES) throw tooLarge(MAX_FILE_BYTES);
  return req.query.upload ? buffer(piecesOfFile(req)) : req.body;
}

/** `choicesFor(req, bytes, source)` says how to read a file. Previewed rows need none. */
const importing = (collection, choicesFor) => async (req, res) => {
  const { source } = res.locals;
  async function work() {
    const bytes = await bytesOf(req);
    const list = { collection, source, bytes, choices: choicesFor?.(req, bytes, source) };
    return importList(req.app.locals.context, req.user, list);
  }
  res.json(await workOnFile(req, work));
};

export const importFile = (collection) =>
  importing(collection, ({ query }, bytes, { filename: name }) => {
    const choices = options.parse(query);
    if (name) refuseUnlessList(judgeFile({ name, sizeBytes: bytes.length, head: bytes }));
    return choices;
  });

export const importRows = (collection) => importing(collection);
