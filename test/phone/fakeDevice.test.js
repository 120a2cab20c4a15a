// The screens on the fake device, whose map records where it is sent.
import './support/natives.js';
import { fireEvent, render, screen } from '@testing-library/react-native/pure';
import times from 'lodash/times.js';
import { App } from '../../App.js';
import { distanceM } from '../../domain/geo.js';
import { createFakeDevice } from '../fakes/index.js';
import { MapView, mapViews } from '../fakes/MapView.js';
import { PdfView } from '../fakes/PdfView.js';
import { control, miss, see, tap, type, until } from './support/phone.js';
import { ADMIN, at, openStation } from './support/station.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

afterEach(() => screen.unmount());

/** An admin's device on the map. While `link.held` is a promise, every change waits for it. */
async function signIn() {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const station = await openStation();
  const link = { held: null, sent: [] };
  const network = {
    async fetch(url, init) {
      link.sent.push(new URL(url).pathname);
      if (init.method !== 'GET') await link.held;
      return globalThis.fetch(url, init);
    },
    openSocket: (url) => new globalThis.WebSocket(url),
    subscribe: () => () => {},
  };
  const device = createFakeDevice({
    config: { backendUrl: 'https://cordon.test' },
    network,
    MapView,
    PdfView,
  });
  render(<App device={device} />);
  await type('Username or e-mail', ADMIN.username);
  await type('Password', ADMIN.password);
  times(2, () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
  await findMill();
  return { station, device, link };
}

async function findMill() {
  await tap(/^Search/);
  await type('Address, object, hydrant', 'grain');
  await tap(/^Grain mill/);
}

test('a full disk costs no typed text, and a weak link brings no late sign-out', async () => {
  const { device, link } = await signIn();
  expect(link.sent.filter((path) => path === '/auth/login')).toHaveLength(1);

  await tap(/^Report a problem/, /^Something else/);
  await type('What is wrong?', 'The gate is locked');
  device.disk.freeBytes = 0;
  await tap('Report', 'OK');
  await until(() => screen.getByDisplayValue('The gate is locked'));
  device.disk.freeBytes = 1e9;
  let release;
  link.held = new Promise((resolve) => (release = resolve));
  await tap('Report');
  await control('Undo');
  device.disk.freeBytes = 0;
  await tap('Undo');
  await see(/storage is full/);
  device.disk.freeBytes = 1e9;

  await tap('OK', 'Close', 'More', /^Settings/, /Sign out/, /^Send it/, 'Stop waiting');
  release();
  await see('Everything is synced');
  await tap('Sync now');
  await see('Sync finished');
}, 180_000);

test('after unsent work was damaged, the crew is told and can go on offline', async () => {
  const { station, device } = await signIn();
  const { entries } = device.storage;
  const queued = () => [...entries.keys()].filter((key) => /\/entry\/\d+$/.test(key));

  await until(() =>
    expect([...device.files.entries.keys()].join()).toMatch(/,library\/[^,]*\.pdf/),
  );
  station.setConnected(false);
  await tap(/^Delete/);
  await until(() => expect(queued()).toHaveLength(1));
  screen.unmount();

  const [key] = queued();
  const damaged = entries.get(key).slice(0, -1);
  entries.set(key, damaged);
  render(<App device={device} />);
  await see('Unsent work was lost');
  await tap('OK');
  await miss('Unsent work was lost');
  await until(() => expect(queued()).toHaveLength(0));
  expect(entries.get(`${key}.unread`)).toBe(damaged);

  await findMill();
  await until(() => expect(distanceM(mapViews[0].moves.at(-1).center, at.D)).toBeLessThan(250));
  await tap(/^Fire plan/);
  await see('Page 1 of 3');
}, 180_000);
