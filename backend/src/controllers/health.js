import { pingDatabase } from '../models/database.js';

export async function showHealth(req, res) {
  await pingDatabase(req.app.locals.context.db);
  res.json({ status: 'ok' });
}
