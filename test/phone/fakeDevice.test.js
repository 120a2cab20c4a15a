// The screens on the fake device, whose map records where it is sent.
import './support/natives.js';
import { render, screen } from '@testing-library/react-native/pure';
import { App } from '../../App.js';
import { distanceM } from '../../domain/geo.js';
import { createFakeDevice } from '../fakes/index.js';
import { MapView, mapViews } from '../fakes/MapView.js';
import { PdfView } from '../fakes/PdfView.js';
import { miss, see, tap, type, until } from './support/phone.js';
import { ADMIN, at, openStation } from './support/station.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

afterAll(() => screen.unmount());

test('after unsent work was damaged, the crew is told and can go on offline', async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const station = await openStation();
  const network = {
    fetch: globalThis.fetch,
    openSocket: (url) => new globalThis.WebSocket(url),
    subscribe: () => () => {},
  };
  const device = createFakeDevice({
    config: { backendUrl: 'https://cordon.test' },
    network,
    MapView,
    PdfView,
  });
  const { entries } = device.storage;
  const queued = () => [...entries.keys()].filter((key) => /\/entry\/\d+$/.test(key));

  async function findMill() {
    await tap(/^Search/);
    await type('Address, object, hydrant', 'grain');
    await tap(/^Grain mill/);
  }

  render(<App device={device} />);
  await type('Username or e-mail', ADMIN.username);
  await type('Password', ADMIN.password);
  await tap('Sign in');
  await findMill();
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
