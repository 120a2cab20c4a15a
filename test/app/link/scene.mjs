import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { createMemoryBackend } from '../../backend/index.js';
import { createFakeDevice } from '../../fakes/index.js';
import { createFakeNetwork } from '../../fakes/network.js';
import { virtualTime, weakenLink } from '../../support/weakLink.mjs';
import { createDice } from '../core/simulation/dice.mjs';
import { openApp } from '../support/index.mjs';

export const ACCOUNT = { login: 'chief', password: 'a long password' };

export const FIRE = { title: 'Barn fire', status: 'active', lat: 48.1, lon: 7.8 };

/** An app in virtual time on the in-memory backend, working on one incident, and offline. */
export async function openScene(t) {
  const time = virtualTime(t);
  const dice = createDice(1);
  const backend = createMemoryBackend();
  const admin = { username: ACCOUNT.login, password: ACCOUNT.password };
  const { organization } = backend.addOrganization({ name: 'Brigade', admin });
  const save = (collection, list) => backend.save(organization.id, collection, list);
  const [{ id: incidentId }] = save('incidents', [FIRE]);

  const network = createFakeNetwork(backend);
  const device = createFakeDevice({ network, config: { backendUrl: backend.url } });
  const app = await time.run(openApp(t, { device, as: ACCOUNT }));
  app.incident.actions.activate(incidentId);
  await time.pass(5000);
  network.setConnected(false);

  const somewhere = () => [(7.8e6 + dice.below(1e5)) / 1e6, (48.1e6 + dice.below(1e5)) / 1e6];
  const strokes = (count, positions = 30) =>
    times(count, () => ({
      incidentId,
      kind: 'freehand',
      color: '#ff5252',
      geometry: { type: 'LineString', coordinates: times(positions, somewhere) },
    }));

  return {
    app,
    time,
    backend,
    save,
    strokes,
    records: () => app.records.getState(),
    dump: () => backend.dump(organization.id),
    addHydrants: (count) =>
      save(
        'hydrants',
        times(count, somewhere).map(([lon, lat]) => ({ lat, lon, kind: 'pillar', status: 'ok' })),
      ),
    queueStrokes: (...size) =>
      time.run(
        app.records.actions.saveMany(
          strokes(...size).map((stroke) => ({ ...stroke, collection: 'drawings' })),
        ),
      ),

    /** With `drops`, the link breaks every 15 to 25 seconds. */
    connect({ drops, ...speed }) {
      const dropAfterMs = drops && (() => 15_000 + dice.below(10_000));
      const link = weakenLink(network, { ...speed, dropAfterMs });
      network.setConnected(true);
      return link;
    },

    /** Raises an alarm on the server, and gives the function that tells whether it rings here. */
    raiseAlarm() {
      const id = randomUUID();
      save('incidents', [{ ...FIRE, id, title: 'House fire' }]);
      return () => app.alarms.getState().waiting.some((incident) => incident.id === id);
    },
  };
}
