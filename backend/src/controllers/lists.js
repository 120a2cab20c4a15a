import { z } from 'zod';
import { DATE_ORDERS } from '../../../domain/days.js';
import { judgeFile, refuseUnlessList } from '../../../domain/library/fileTypes.js';
import { FLOW_UNITS } from '../../../domain/lists/numbers.js';
import { text } from '../../../domain/schemas/fields.js';
import { HYDRANT_KINDS } from '../../../domain/schemas/places.js';
import { importList } from '../services/lists/importList.js';
import { listSource } from '../services/lists/listSource.js';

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

export const importFile = (collection) => async (req, res) => {
  const { source } = res.locals;
  const choices = options.parse(req.query);
  const file = { name: source.filename, sizeBytes: req.body.length, head: req.body };
  if (file.name) refuseUnlessList(judgeFile(file));
  const list = { collection, source, choices, bytes: req.body };
  res.json(await importList(req.app.locals.context, req.user, list));
};

export const importRows = (collection) => async (req, res) => {
  const list = { collection, source: res.locals.source, bytes: req.body };
  res.json(await importList(req.app.locals.context, req.user, list));
};
