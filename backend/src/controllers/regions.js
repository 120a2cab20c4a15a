import { z } from 'zod';
import { listRecords } from '../models/records.js';
import { addRegion, changeRegion, removeRegion } from '../services/regions.js';
import { pathId } from './pathId.js';

const boundaryQuery = z.object({ id: z.string().optional() });

export async function list(req, res) {
  res.json({ regions: await listRecords(req.app.locals.context.db, req.user.orgId, 'regions') });
}

export async function add(req, res) {
  res.status(201).json(await addRegion(req.app.locals.context, req.user, req.body));
}

export async function change(req, res) {
  res.json(await changeRegion(req.app.locals.context, req.user, pathId(req), req.body));
}

export async function remove(req, res) {
  res.json(await removeRegion(req.app.locals.context, req.user, pathId(req)));
}

export async function boundaries(req, res) {
  const { id } = boundaryQuery.parse(req.query);
  const [{ context }, { orgId }] = [req.app.locals, req.user];
  const { boundaryNames, findBoundary } = await import('../services/mapData/boundaries.js');
  res.json(await (id ? findBoundary(context, orgId, id) : boundaryNames(context, orgId)));
}
