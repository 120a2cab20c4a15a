import { backupPages, backupQuery } from '../../../domain/schemas/accounts.js';
import { isBackupOutdated, readBackup } from '../services/accounts/backup.js';
import { returnBackup } from '../services/accounts/returnBackup.js';

const cursorOf = (req) => backupQuery.parse(req.query).backup;

/** Comes before the token is judged, since a restored server would judge it by the dump. */
export async function compare(req, _res, next) {
  req.backupOutdated = await isBackupOutdated(req.app.locals.context, cursorOf(req));
  next();
}

export async function read(req, res) {
  res.json(await readBackup(req.app.locals.context, req.user.orgId, cursorOf(req)));
}

export async function takeBack(req, res) {
  const { pages } = backupPages.parse(req.body);
  res.json({ returned: await returnBackup(req.app.locals.context, pages) });
}
