import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createText } from '../../../src/locales/index.js';
import { createLog } from '../../../src/services/log.js';
import { eventOf } from '../../../src/services/logEvents.js';
import { createFakeDevice } from '../../fakes/index.js';

test('the device log reads in German, whatever an error itself says', () => {
  const { t } = createText({ language: 'de', units: 'metric' });
  const log = createLog(createFakeDevice());
  log.error('action failed', new TypeError('map is not a function'));
  log.error('sync failed', { code: 'internal', message: 'The account is locked' });
  log.error('roads and addresses not fetched', new Error('Unexpected end'));
  log.info('a new sign-in is needed: offline_too_long');
  log.info('connected to the server');

  assert.deepEqual(
    log.lines().map((line) => t(`settings.log.event.${eventOf(line)}`)),
    [
      'Mit dem Server verbunden',
      'Eine neue Anmeldung ist nötig',
      'Problem mit einer Offline-Karte',
      'Problem beim Abgleich',
      'Eine Aktion ist fehlgeschlagen',
    ],
  );
});
