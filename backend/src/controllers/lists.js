import { z } from 'zod';
import { DATE_ORDERS } from '../../../domain/days.js';
import { judgeFile, refuseUnlessList } from '../../../domain/library/fileTypes.js';
import { FLOW_UNITS } from '../../../domain/lists/numbers.js';
import { text } from '../../../domain/schemas/fields.js';
import { HYDRANT_KINDS } from '../../../domain/schemas/places.js';
import { importList } from '../services/lists/importList.js';

const options = z
  .object({
    filename: text(255),
    kind: z.enum(HYDRANT_KINDS),
    epsg: z.string().regex(/^\d{4,6}$/),
    swap: z.stringbool(),
    flowUnit: z.enum(Object.keys(FLOW_UNITS)),
    dateOrder: z.enum(DATE_ORDERS),
    sheet: text(300),
  })
  .partial();

export const importFile = (collection) => async (req, res) => {
  const { filename, ...choices } = options.parse(req.query);
  if (filename)
    refuseUnlessList(judgeFile({ name: filename, sizeBytes: req.body.length, head: req.body }));
  const list = { reader: 'readFile', collection, filename, choices, bytes: req.body };
  res.json(await importList(req.app.locals.context, req.user, list));
};

export const importRows = (collection) => async (req, res) => {
  const list = {
    reader: 'readRows',
    collection,
    filename: options.parse(req.query).filename,
    bytes: req.body,
  };
  res.json(await importList(req.app.locals.context, req.user, list));
};
