import { after } from 'node:test';
import { makeOrganization, startBackend } from '../../../backend/test/support/index.js';
import { openApp } from '../support/index.mjs';

export const FIRE = { title: 'Warehouse fire', lat: 48.1, lon: 7.8 };
export const HYDRANT = { lat: 48.1, lon: 7.8, kind: 'pillar' };

/** Starts a backend for one test file. `open(t, role)` gives an app in a new organization. */
export async function startStation() {
  const backend = await startBackend();
  after(() => backend.close());
  async function open(t, role) {
    const org = await makeOrganization(backend);
    return { org, app: await openApp(t, { backend, as: org[role] }) };
  }
  return { backend, open };
}

export const valuesOf = (records, field = 'title') => records.map((record) => record[field]).sort();

export const uploadOf = ({ id, title }) => ({
  filePath: `plans/${id}.geojson`,
  route: '/admin/documents',
  query: { id, filename: `${title}.geojson` },
});

export async function importPlan(
  app,
  title,
  content = '{"type":"Point","coordinates":[7.8,48.1]}',
) {
  const fields = { id: app.device.ids.next(), title };
  await app.device.files.write(uploadOf(fields).filePath, content);
  return app.records.actions.saveWithFile('documents', fields, uploadOf(fields));
}
