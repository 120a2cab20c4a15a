import { pullQuery } from '../../../domain/sync/streams.js';
import { pushBody } from '../../../domain/sync/wire.js';
import { answerPull } from '../services/sync/pull.js';
import { pushEdits } from '../services/sync/push.js';

export async function pull(req, res) {
  const page = await answerPull(req.app.locals.context, req.account, pullQuery.parse(req.query));
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', Buffer.byteLength(page)).end(page);
}

export async function push(req, res) {
  const results = await pushEdits(req.app.locals.context, req.user, pushBody.parse(req.body));
  res.json({ results });
}
