import { deviceReport } from '../../../domain/schemas/accounts.js';
import { sortByName } from '../../../domain/text.js';
import { listDevices, writeDevice } from '../models/sessions.js';

export async function list(req, res) {
  const devices = await listDevices(req.app.locals.context.db, req.user.orgId);
  res.json({ devices: sortByName(devices, ({ displayName }) => displayName) });
}

export async function report(req, res) {
  const device = deviceReport.parse(req.body);
  await writeDevice(req.app.locals.context.db, req.account, device);
  res.json(device);
}
