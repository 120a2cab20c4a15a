import { renderHook } from '@testing-library/react-native';
import NetInfo from '@react-native-community/netinfo';
import * as LocalAuthentication from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';
import { biometrics } from '../../src/device/biometrics.js';
import { compass } from '../../src/device/compass.js';
import { readConfig } from '../../src/device/config.js';
import { keepAwake } from '../../src/device/feedback.js';
import { location } from '../../src/device/location.js';
import { createNetwork } from '../../src/device/network.js';
import { appState } from '../../src/device/system.js';
import { useFreshModules } from '../../src/device/useFreshModules.js';
import { expoSensors, gps, WORKING_GPS } from '../doubles/sensors.js';

const mockAwake = new Set();

jest.mock('expo-location', () => require('../doubles/sensors.js').expoLocation);
jest.mock('expo-task-manager', () => require('../doubles/sensors.js').expoTaskManager);
jest.mock('expo-sensors', () => require('../doubles/sensors.js').expoSensors);
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0', extra: {} } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'es', measurementSystem: 'us' }],
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockAwake.add(tag),
  deactivateKeepAwake: async (tag) => mockAwake.delete(tag),
}));

const settle = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => void Object.assign(gps, WORKING_GPS));
afterEach(() => jest.useRealTimers());

test('positions come without network location, and an unknown course is null', async () => {
  const fixes = [];
  const stop = location.watch(
    (fix) => fixes.push(fix),
    () => {},
  );
  await settle();
  const unknown = Platform.select({ ios: -1, android: 0 });
  const coords = { latitude: 50, longitude: 8, accuracy: 6 };
  gps.positions.emit({ coords: { ...coords, heading: unknown, speed: unknown } });
  gps.positions.emit({ coords: { ...coords, heading: 0, speed: 12 } });
  stop();
  expect(fixes[0].headingDeg).toBeNull();
  expect(fixes[1]).toEqual({ lat: 50, lon: 8, accuracyM: 6, headingDeg: 0, speedMs: 12 });
});

test('a watch that is ended while it starts leaves the receiver off', async () => {
  location.watch(
    () => {},
    () => {},
  )();
  await settle();
  expect(gps.positions.all()).toEqual([]);
});

test('an approximate grant is not a grant, and a full one is not asked for again', async () => {
  expect([await location.request(), gps.prompts]).toEqual(['granted', 0]);
  gps.precise = false;
  expect([await location.permission(), await location.request(), gps.prompts]).toEqual([
    'approximate',
    'approximate',
    1,
  ]);
});

test('a watch says when location is switched off, and starts once it is on', async () => {
  jest.useFakeTimers();
  gps.on = false;
  const onTrouble = jest.fn();
  const stop = location.watch(() => {}, onTrouble);
  await jest.advanceTimersByTimeAsync(0);
  expect(onTrouble).toHaveBeenLastCalledWith('off');
  gps.on = true;
  await jest.advanceTimersByTimeAsync(5000);
  expect(onTrouble).toHaveBeenLastCalledWith(null);
  expect(gps.positions.all()).toHaveLength(1);
  stop();
});

test.each([true, false])(
  'only Android without Play services has no positions (%s)',
  async (playServices) => {
    gps.playServices = playServices;
    const onTrouble = jest.fn();
    const stop = location.watch(() => {}, onTrouble);
    await settle();
    stop();
    const lacking = Platform.OS === 'android' && !playServices;
    expect(onTrouble).toHaveBeenLastCalledWith(lacking ? 'noPlayServices' : null);
  },
);

test('a stream that an error ended starts again, unless the watch is over', async () => {
  jest.useFakeTimers();
  const stop = location.watch(
    () => {},
    () => {},
  );
  await jest.advanceTimersByTimeAsync(0);
  gps.errors.emit('Cannot obtain current location');
  await jest.advanceTimersByTimeAsync(5000);
  expect(gps.positions.all()).toHaveLength(1);
  gps.errors.emit('Cannot obtain current location');
  stop();
  await jest.advanceTimersByTimeAsync(5000);
  expect(gps.positions.all()).toEqual([]);
});

test('the compass works with location denied, and adds the declination once it is known', async () => {
  async function facingEast(heading) {
    let degrees;
    const stop = compass.watch((value) => (degrees = value));
    await settle();
    gps.headings.emit(heading);
    expoSensors.Accelerometer.emit({ x: 0, y: 0, z: Platform.select({ ios: -1, android: 1 }) });
    expoSensors.Magnetometer.emit({ x: -20, y: 0, z: -44 });
    stop();
    return degrees;
  }
  gps.status = 'denied';
  expect(await facingEast()).toBeCloseTo(90);
  gps.status = 'granted';
  expect(await facingEast({ magHeading: 5, trueHeading: -1 })).toBeCloseTo(90);
  expect(await facingEast({ magHeading: 5, trueHeading: -9 })).toBeCloseTo(76);
  expect(expoSensors.Magnetometer.all()).toEqual([]);
});

test('a passcode counts as a lock, and each failure has its outcome', async () => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValueOnce(1).mockResolvedValueOnce(0);
  expect([await biometrics.available(), await biometrics.available()]).toEqual([true, false]);
  const noLock = Platform.select({ ios: 'passcode_not_set', android: 'not_enrolled' });
  for (const [error, outcome] of [
    [null, 'ok'],
    ['lockout', 'failed'],
    ['user_cancel', 'cancelled'],
    [noLock, 'unavailable'],
  ]) {
    LocalAuthentication.authenticateAsync.mockResolvedValueOnce({ success: !error, error });
    expect(await biometrics.authenticate('Unlock')).toBe(outcome);
  }
  expect(LocalAuthentication.authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBeFalsy();
});

test('no outside server is probed, and a network without internet counts as connected', () => {
  const heard = [];
  const network = createNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  network.subscribe((connected) => heard.push(connected));
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [true, false]) listener({ isConnected, isInternetReachable: false });
  expect(heard).toEqual([true, false]);
});

test('the Face ID prompt does not count as leaving the app', () => {
  const heard = [];
  appState.subscribe((active) => heard.push(active));
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );
  expect(heard).toEqual([false, true]);
});

test('the screen stays on until its last hold is released', async () => {
  const releases = [keepAwake.hold(), keepAwake.hold()];
  for (const left of [1, 0]) {
    releases[left]();
    await settle();
    expect(mockAwake.size).toBe(left);
  }
});

test('the config has hosted map styles, and the phone’s language and units', () => {
  expect(readConfig()).toMatchObject({ language: 'en', usUnits: true });
  expect(readConfig().mapStyles.night).toMatch(/^mapbox:/);
});

test('an app that Android shows anew in a running process reloads, to get its voice back', () => {
  const reload = jest.spyOn(globalThis.expo, 'reloadAppAsync').mockResolvedValue();
  const first = renderHook(useFreshModules);
  first.rerender();
  first.unmount();
  expect(reload).not.toHaveBeenCalled();
  renderHook(useFreshModules);
  expect(reload).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
