import { makeOrganization } from '../../../backend/test/support/index.js';
import { anIncident, minutesAgo } from '../../../backend/test/support/samples.js';

/** An organization with one incident, and a way to push edits made on its first version. */
export async function openScene(backend) {
  const { commander } = await makeOrganization(backend);
  const incident = anIncident({ updatedAt: minutesAgo(60) });
  const [{ version: baseVersion }] = await commander.push({ incidents: [incident] });

  async function edit(fields, envelope) {
    const sent = { ...incident, baseVersion, updatedAt: minutesAgo(0), ...fields };
    return (await commander.push({ ...envelope, incidents: [sent] }))[0];
  }

  async function state() {
    const { incidents } = await commander.pull();
    return {
      incidents,
      current: incidents.find(({ id }) => id === incident.id),
      copies: incidents.filter(({ conflictOf, deleted }) => conflictOf && !deleted),
    };
  }

  /** The incident's title, and then those of its conflict copies. */
  async function titles() {
    const { current, copies } = await state();
    return [current.title, ...copies.map(({ title }) => title).sort()];
  }

  return { commander, incident, edit, state, titles };
}
