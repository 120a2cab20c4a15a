import { z } from 'zod';
import { listAuditEntries } from '../models/audit.js';

const PAGE = 100;
const query = z.object({ before: z.coerce.number().int().min(1).optional() });

export async function list(req, res) {
  const range = { ...query.parse(req.query), limit: PAGE + 1 };
  const entries = await listAuditEntries(req.app.locals.context.db, req.user.orgId, range);
  res.json({ entries: entries.slice(0, PAGE), more: entries.length > PAGE });
}
