import omit from 'lodash/omit.js';
import { z } from 'zod';
import { Problem } from '../../../domain/Problem.js';
import { MAX_MAP_FILE_BYTES } from '../../../domain/routing/osm/mapFile.js';
import { id, lat, lon, name } from '../../../domain/schemas/fields.js';
import { findExtract, findUpload } from '../models/mapData.js';
import { sendBlob } from '../services/blobs.js';
import { BUILT_FILES } from '../services/mapData/builtFiles.js';
import { cutOf } from '../services/mapData/regionCuts.js';
import { routeOnExtract } from '../services/mapData/routing.js';
import { acceptUpload } from '../services/mapData/uploads.js';
import { tooLarge } from '../services/problems.js';
import { piecesOfFile, sizeOfFile } from '../services/uploads.js';
import { workOnFile } from '../services/uploadWork.js';
import { queryNumber } from './queryNumber.js';

const point = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.tuple([queryNumber(lat), queryNumber(lon)], 'Expected LAT,LON'))
  .transform((pair) => ({ lat: pair[0], lon: pair[1] }));
const size = queryNumber(z.number().positive().max(1000)).optional();

const MOST_AVOIDED = 100;
const WIDEST_AVOIDED_M = 100_000;
const listOf = (item, separator) =>
  z
    .string()
    .transform((text) => text.split(separator).filter(Boolean))
    .pipe(z.array(item).max(MOST_AVOIDED))
    .default([]);
const radius = queryNumber(z.number().positive().max(WIDEST_AVOIDED_M));
const circle = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.tuple([queryNumber(lat), queryNumber(lon), radius], 'Expected LAT,LON,RADIUS_M'))
  .transform((parts) => ({ lat: parts[0], lon: parts[1], radiusM: parts[2] }));
const course = queryNumber(z.number().min(0).max(360)).optional();

const tripQuery = z.object({
  from: point,
  to: point,
  headingDeg: course,
  windDirDeg: course,
  avoid: listOf(circle, ';'),
  through: listOf(z.string(), ','),
  drill: id.optional(),
  heightM: size,
  widthM: size,
  weightT: size,
});
const regionQuery = z.object({ region: id });
const uploadQuery = z.object({ filename: name(255).optional() });

async function sendRegionFile(req, res, file, mime) {
  const { region } = regionQuery.parse(req.query);
  const cut = await cutOf(req.app.locals.context, req.user.orgId, region);
  if (!cut?.[file]) throw new Problem('not_found', 'There is no map data for this region');
  await sendBlob(req, res, cut[file], { mime });
}

export async function route(req, res) {
  if (req.query.region && !req.query.from) return sendRegionFile(req, res, 'roads');
  const { from, to, headingDeg, windDirDeg, avoid, through, drill, ...vehicle } = tripQuery.parse(
    req.query,
  );
  const trip = { from: { ...from, headingDeg }, to, vehicle, windDirDeg, avoid, through, drill };
  res.json(await routeOnExtract(req.app.locals.context, req.user.orgId, trip));
}

export const addresses = (req, res) => sendRegionFile(req, res, 'addresses', 'application/json');

export const detail = (req, res) => sendRegionFile(req, res, 'detail');

export async function status(req, res) {
  const { db } = req.app.locals.context;
  // The upload is read first: if it goes into service between the queries, the second finds it.
  const load = await findUpload(db, req.user.orgId);
  const extract = await findExtract(db, req.user.orgId);
  res.json({
    extract: extract && { ...omit(extract, 'edition', BUILT_FILES), outdated: !extract.detail },
    load: load && omit(load, 'key'),
  });
}

export async function upload(req, res) {
  const { filename = 'extract.osm.pbf' } = uploadQuery.parse(req.query);
  if ((await sizeOfFile(req)) > MAX_MAP_FILE_BYTES) throw tooLarge(MAX_MAP_FILE_BYTES);
  const { context } = req.app.locals;
  await workOnFile(req, () => acceptUpload(context, req.user, piecesOfFile(req), filename));
  await status(req, res.status(202));
}
