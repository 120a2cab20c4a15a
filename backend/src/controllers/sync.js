import { fromCursor, pushBody } from '../../../domain/sync/wire.js';
import { pullPage } from '../services/sync/pull.js';
import { pushEdits } from '../services/sync/push.js';

export async function pull(req, res) {
  const { since, seen } = req.query;
  const position = { since: fromCursor(since), seen: fromCursor(seen) };
  const page = await pullPage(req.app.locals.context, req.account, position);
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', Buffer.byteLength(page)).end(page);
}

export async function push(req, res) {
  const results = await pushEdits(req.app.locals.context, req.user, pushBody.parse(req.body));
  res.json({ results });
}
