import sharp from 'sharp';
import { writePbf } from '../../../dev/town/writePbf.mjs';
import { bboxOf, growBbox } from '../../../domain/geo.js';
import { drawRoads } from '../../../test/support/roads.mjs';
import { insertUpload } from '../../src/models/uploads.js';
import { clientOf, issueKey, jobsDone, makeAccount, makeOrganization } from '../support/index.js';
import { anIncident, REGION } from '../support/samples.js';

/** Every name in the furnished organization holds this word, so a reply that leaks one shows it. */
export const MARK = 'Confidential';

const town = drawRoads('A-B', { AB: { name: `${MARK} Street` } });

/** An organization with one of everything that a route can name. */
export async function furnish(backend) {
  const organization = await makeOrganization(backend, { name: `${MARK} brigade` });
  const { admin } = organization;
  const add = async (path, body) => (await admin.post(path, body)).body;
  const keyHolder = async (kind) => clientOf(backend.url, await issueKey(admin, kind));

  const area = { ...REGION, name: MARK, bbox: growBbox(bboxOf(Object.values(town.at)), 100) };
  const region = await add('/admin/regions', area);
  const extract = writePbf(town);
  await add(`/admin/map-data?filename=${MARK}.osm.pbf`, extract);
  const create = { width: 8, height: 8, channels: 3, background: 'white' };
  await add(`/admin/documents?filename=${MARK}.png`, await sharp({ create }).png().toBuffer());
  const incident = anIncident({ title: MARK, ...town.at.A, id: crypto.randomUUID() });
  await admin.push({ incidents: [incident] });
  await jobsDone(backend);

  return {
    ...organization,
    keyHolders: {
      'alarm key': await keyHolder('alarm'),
      'readings key': await keyHolder('readings'),
    },
    ends: [town.at.A, town.at.B],
    extract,
    region,
    incident,
    document: (await admin.pull()).documents[0],
    spare: {
      upload: await insertUpload(backend.context.db, organization.orgId, 10),
      user: (await makeAccount(backend, admin, 'member', { displayName: MARK })).user,
      region: await add('/admin/regions', { ...area, name: `${MARK} 2` }),
      key: await add('/admin/keys', { name: MARK, kind: 'alarm' }),
    },
  };
}
