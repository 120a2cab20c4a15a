import { z } from 'zod';
import { lat, lon } from '../../../domain/schemas/fields.js';
import { MAX_QUERY_LENGTH } from '../../../domain/search/query.js';
import { geocode } from '../services/geocode.js';
import { queryNumber } from './queryNumber.js';

const question = z
  .object({
    q: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
    lat: queryNumber(lat).optional(),
    lon: queryNumber(lon).optional(),
  })
  .refine(
    (given) => (given.lat === undefined) === (given.lon === undefined),
    'Give both lat and lon, or neither',
  );

export async function findAddress(req, res) {
  const { q, ...near } = question.parse(req.query);
  const origin = near.lat === undefined ? undefined : near;
  res.json({ results: await geocode(req.app.locals.context, req.user.orgId, q, origin) });
}
