import { z } from 'zod';
import { Problem } from '../../../domain/Problem.js';
import { newUser } from '../../../domain/schemas/accounts.js';
import { name } from '../../../domain/schemas/fields.js';
import { insertOrganization } from '../models/organizations.js';
import { addUser } from './users.js';

const newOrganization = z.object({ name: name(), admin: newUser });

/** Creates an organization together with its first admin. */
export async function addOrganization(context, given) {
  const wanted = newOrganization.parse({
    name: given.name,
    admin: { displayName: given.admin.username, ...given.admin, role: 'admin' },
  });
  return context.db.transaction(async (db) => {
    const organization = await insertOrganization(db, wanted.name);
    if (!organization) {
      throw new Problem('name_taken', `An organization named "${wanted.name}" already exists`);
    }
    const admin = await addUser({ ...context, db }, { orgId: organization.id }, wanted.admin);
    return { organization, admin };
  });
}
