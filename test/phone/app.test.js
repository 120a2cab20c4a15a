// One shift on the real entry point and adapters. Each test goes on from where the last one ended.
import './support/natives.js';
import { format } from 'node:util';
import { screen } from '@testing-library/react-native/pure';
import { File } from 'expo-file-system';
import { authenticateAsync } from 'expo-local-authentication';
import { speak } from 'expo-speech';
import { Keyboard, Linking, Platform, StyleSheet } from 'react-native';
import { systemPicker } from '../doubles/documentPicker.js';
import { disk } from '../doubles/fileSystem.js';
import { tileStore } from '../doubles/mapboxOffline.js';
import { nativePdf } from '../doubles/nativePdf.js';
import { gps } from '../doubles/sensors.js';
import * as phone from './support/phone.js';
import { ADMIN, at, openStation } from './support/station.js';

const { control, drag, drawn, faults, miss, natives, see, tap, type, until } = phone;
const android = Platform.OS === 'android';

let station;

/** Android's button, or on iOS the control that does the same. */
async function back(name = 'Back') {
  await control(name);
  if (android) phone.pressBack();
  else await tap(name);
}

const offer = (name, content) => systemPicker.chosen.push({ name, content });

const driveTo = ({ lat, lon }) =>
  gps.positions.emit({
    coords: { latitude: lat, longitude: lon, accuracy: 5, heading: 90, speed: 10 },
  });

const count = (pattern, length) => until(() => expect(drawn(pattern)).toHaveLength(length));

function distanceFrom(edge, element) {
  const { position, [edge]: distance } = StyleSheet.flatten(element.props.style) ?? {};
  return position === 'absolute' ? distance : distanceFrom(edge, element.parent);
}

beforeAll(async () => {
  // Downloads, timers and sensors change the screen whenever they like, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...parts) => faults.add(format(...parts)));
  disk.install();
  station = await openStation();
  await phone.launch();
}, 300_000);

afterEach(() => {
  const found = [...faults];
  faults.clear();
  expect(found).toEqual([]);
});

afterAll(() => {
  screen.unmount();
  disk.uninstall();
});

test('a certificate that the phone refuses is named at the sign-in', async () => {
  const { fetch } = globalThis;
  globalThis.fetch = () =>
    Promise.reject(new Error('Trust anchor for certification path not found.'));
  await type('Username or e-mail', ADMIN.username);
  await type('Password', ADMIN.password);
  await tap('Sign in');
  await see(/does not trust the server’s certificate/);
  globalThis.fetch = fetch;
});

test('signing in opens the map, with its bars clear of the notch and the home bar', async () => {
  await type('Username or e-mail', ADMIN.username);
  await type('Password', ADMIN.password);
  await tap('Sign in');
  const map = await until(() => natives('RNMBXMapView')[0].props);
  map.onMapChange({ nativeEvent: { type: 'DidFinishLoadingStyle', payload: {} } });
  await count(/^(objects|hydrants)$/, 2);
  driveTo(at.A);
  await count(/^position$/, 1);
  expect(distanceFrom('top', await control('Layers'))).toBeGreaterThan(phone.INSETS.top);
  expect(distanceFrom('bottom', await control('More'))).toBeGreaterThan(phone.INSETS.bottom);
});

test('a region comes as a day pack and a night pack', async () => {
  await tap('More', /^Offline regions/, 'Download Town');
  await see('Ready');
  expect(tileStore.regions.size).toBe(2);
  await back();
  await miss('Ready');
  await back();
  await miss('Operations');
});

test('offline, a search leads to an object and its plan', async () => {
  station.setConnected(false);
  await see('Offline');
  await tap(/^Search/);
  await type(/^Address/, 'grain');
  await tap(/^Grain mill/);
  await see('Nearest hydrants');
  nativePdf.file = { pageCount: 3 };
  await tap(/^Fire plan/);
  await see('Page 1 of 3');
  expect(await new File(`file://${nativePdf.view.props.path}`).text()).toContain('%PDF');
  await tap('Page 2');
  await see('Page 2 of 3');
  await back();
  await miss('Page 2 of 3');
  await see('Nearest hydrants');
});

test('offline, the way there is drawn and spoken', async () => {
  // On a busy machine, the last position has grown old by now.
  driveTo(at.A);
  await tap('Navigate here');
  await see('Mill Lane');
  await count(/^route$/, 1);
  await until(() => expect(speak).toHaveBeenCalled());
  await tap('End');
  await count(/^route$/, 0);
});

test('the settings open, and a long time in the background locks them', async () => {
  await tap('More', /^Settings/, /^About/);
  await see(/cordon\.test/);
  phone.setAppState('background');
  const now = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 10 * 60_000);
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  phone.setAppState('active');
  await control('Unlock');
  await miss(/cordon\.test/);
  phone.pressBack();
  await tap('Unlock');
  await see(/cordon\.test/);
  expect(gps.positions.all()).toHaveLength(1);
  for (const gone of [/cordon\.test/, 'Last sync', 'Operations']) {
    await back();
    await miss(gone);
  }
});

test('what is typed into a prompt outlasts the lock', async () => {
  await tap('Info', 'New folder');
  await type('Folder name', 'Schools');
  phone.setAppState('background');
  const now = Date.now.getMockImplementation();
  Date.now.mockImplementation(() => now() + 10 * 60_000);
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  phone.setAppState('active');
  await miss('Folder name');
  await tap('Unlock');
  await until(() => screen.getByDisplayValue('Schools'));
  await tap('Cancel');
  await miss('Folder name');
  await back();
  await miss('New folder');
});

test('going back asks before a typed incident is lost, also after another screen', async () => {
  station.setConnected(true);
  await tap('New incident');
  await type('Title', 'Mill fire');
  for (const title of ['Fallen tree', 'Flooded cellar'])
    station.save('incidents', { title, ...at.C });
  await tap(/^Show all/);
  await see('Incidents');
  await back();
  await miss('Incidents');
  await back('Close');
  await tap('Keep editing');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap(/^Location/);
  await until(() => expect(dismiss).toHaveBeenCalled());
  await tap('Use this point', 'Save');
  await count(/^incidents/, 3);
  await back('Close');
});

test('a stroke, an area and a sign reach the map and the server', async () => {
  await tap('Draw', 'Freehand');
  await see(/finger/);
  drag(
    ({ style }) => style === StyleSheet.absoluteFill,
    [
      [100, 300],
      [150, 380],
      [260, 320],
    ],
  );
  await count(/^situation.*lines/, 1);
  await tap('Polygon');
  await until(() => screen.getByRole('radio', { name: 'Polygon', checked: true }));
  [at.A, at.B, at.D].forEach(phone.tapMap);
  await tap('Finish');
  await count(/^situation.*areas/, 1);
  await tap('Done', 'Symbols');
  await control('Engine', 'radio');
  drag(
    ({ label }) => label === 'Engine',
    [
      [60, 700],
      [100, 500],
      [200, 400],
    ],
  );
  await until(async () => {
    const { drawings, symbols } = await station.pull();
    expect([drawings.length, symbols.length]).toEqual([2, 1]);
  });
  await tap('Done');

  await control('Navigate');
  const [placed] = (await station.pull()).symbols;
  drag(
    ({ testID }) => testID === 'grip-body',
    [
      [200, 400],
      [220, 400],
      [260, 400],
    ],
  );
  await until(async () =>
    expect((await station.pull()).symbols[0].lon).toBeGreaterThan(placed.lon),
  );
});

test('a plume is drawn from the weather’s wind', async () => {
  await tap('Layers', /^Water gauges/, 'Gas dispersion');
  await see('Estimate – not a substitute for measurement');
  await tap(/^Wind/, /^Class/, /^Limits/, /^Objects/, /^Source/, 'Save');
  await control('More');
  await count(/^plume-contours$/, 3);
});

test('a picked list is imported', async () => {
  offer('hydrants.csv', 'lat,lon,kind\n47.999,9.002,Überflur\n,9.003,pillar');
  await tap('Info', 'Import', 'Import 1 hydrant');
  await see('1 imported, 1 skipped');
  await back('OK');
  await miss('1 imported, 1 skipped');
});

test('a picked picture opens and zooms', async () => {
  offer('gate.png', Buffer.from('89504e470d0a1a0a', 'hex'));
  await tap('Import', /^gate/);
  const picture = await until(() => screen.getByTestId('picture'));
  picture.findAll(({ props }) => props.onLoad)[0].props.onLoad();
  await tap('Zoom in');
  await see(/^150/);
  await back();
  await miss(/^150/);
});

test('an approximate location gives no position, but words and a way to the settings', async () => {
  await back();
  gps.precise = false;
  await tap('Show my position');
  await see(/only an approximate location/);
  await count(/^position$/, 0);
  await tap('Open device settings');
  await until(() => expect(Linking.openSettings).toHaveBeenCalled());
  await miss(/only an approximate location/);
  await tap('Navigate');
  await see(/only an approximate location/);
  await control('Set start point');

  phone.setAppState('background');
  gps.precise = true;
  phone.setAppState('active');
  await until(() => expect(gps.positions.all()).toHaveLength(1));
  driveTo(at.A);
  await count(/^position$/, 1);
});
