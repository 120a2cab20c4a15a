import omit from 'lodash/omit.js';
import { z } from 'zod';
import { Problem } from '../../../domain/Problem.js';
import { id, lat, lon, name } from '../../../domain/schemas/fields.js';
import { findExtract, findUpload } from '../models/mapData.js';
import { findRecord } from '../models/records.js';
import { sendBlob } from '../services/blobs.js';
import { routeOnExtract } from '../services/mapData/routing.js';
import { acceptUpload } from '../services/mapData/uploads.js';

const number = (schema) => z.string().trim().min(1).transform(Number).pipe(schema);
const optional = (schema) => z.preprocess((value) => value || undefined, schema.optional());
const point = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.tuple([number(lat), number(lon)], 'Expected LAT,LON'))
  .transform((pair) => ({ lat: pair[0], lon: pair[1] }));
const size = optional(number(z.number().positive().max(1000)));

const tripQuery = z.object({
  from: point,
  to: point,
  headingDeg: optional(number(z.number().min(0).max(360))),
  heightM: size,
  widthM: size,
  weightT: size,
});
const regionQuery = z.object({ region: id });
const uploadQuery = z.object({ filename: optional(name(255)) });

async function sendRegionFile(req, res, file, mime) {
  const { region } = regionQuery.parse(req.query);
  const cut = await findRecord(req.app.locals.context.db, req.user.orgId, 'mapData', region);
  if (!cut || cut.deleted) throw new Problem('not_found', 'There is no map data for this region');
  await sendBlob(req, res, cut[file], { mime });
}

export async function route(req, res) {
  if (req.query.region !== undefined) return sendRegionFile(req, res, 'roads');
  const { from, to, headingDeg, ...vehicle } = tripQuery.parse(req.query);
  const trip = { from: { ...from, headingDeg }, to, vehicle };
  res.json(await routeOnExtract(req.app.locals.context, req.user.orgId, trip));
}

export const addresses = (req, res) => sendRegionFile(req, res, 'addresses', 'application/json');

export async function show(req, res) {
  const { db } = req.app.locals.context;
  // In this order, an upload that goes into service in between is not missed by both.
  const load = await findUpload(db, req.user.orgId);
  const extract = await findExtract(db, req.user.orgId);
  res.json({
    extract: extract && omit(extract, 'edition', 'roads', 'addresses', 'features'),
    load: load && omit(load, 'key'),
  });
}

export async function upload(req, res) {
  const { filename = 'extract.osm.pbf' } = uploadQuery.parse(req.query);
  await acceptUpload(req.app.locals.context, req.user, req, filename);
  await show(req, res.status(202));
}
