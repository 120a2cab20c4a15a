import { makeOrganization, sharedBackend } from '../../../backend/test/support/index.js';
import { localPathOf } from '../../../domain/kinds/library.js';
import { MIME } from '../../../domain/library/fileTypes.js';
import { openApp } from '../support/index.mjs';

export const FIRE = { title: 'Warehouse fire', lat: 48.1, lon: 7.8 };
export const HYDRANT = { lat: 48.1, lon: 7.8, kind: 'pillar' };

/** The shared backend. `open(t, role)` gives an app in a new organization. */
export async function startStation() {
  const backend = await sharedBackend();
  async function open(t, role) {
    const org = await makeOrganization(backend);
    return { org, app: await openApp(t, { backend, as: org[role] }) };
  }
  return { backend, open };
}

export const valuesOf = (records, field = 'title') => records.map((record) => record[field]).sort();

export async function importPlan(
  app,
  title,
  content = '{"type":"Point","coordinates":[7.8,48.1]}',
) {
  const [id, fileId] = [app.device.ids.next(), app.device.ids.next()];
  const fields = { id, fileId, title, mime: MIME.geojson, sizeBytes: content.length };
  await app.device.files.write(localPathOf(fields), content);
  return app.records.actions.saveWithFile('documents', fields);
}
