// The native side of every library that the app loads. Import this before the app.
import '@rnmapbox/maps/setup-jest';
import { Image, NativeModules, View } from 'react-native';
import '../../doubles/mapboxOffline.js';

jest.mock('expo-file-system', () => require('../../doubles/fileSystem.js').loadFileSystem());
jest.mock('react-native-file-access', () => require('../../doubles/fileAccess.js'));
jest.mock('expo-secure-store', () => require('../../doubles/secureStore.js'));
jest.mock('expo-location', () => require('../../doubles/sensors.js').expoLocation);
jest.mock('expo-task-manager', () => require('../../doubles/sensors.js').expoTaskManager);
jest.mock('expo-sensors', () => require('../../doubles/sensors.js').expoSensors);
jest.mock(
  'react-native-pdf/fabric/RNPDFPdfNativeComponent',
  () => require('../../doubles/nativePdf.js').componentModule,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: { backendUrl: 'https://cordon.test', mapboxToken: 'pk.test' },
  },
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-document-picker', () => require('../../doubles/documentPicker.js'));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => {} }));
jest.mock('expo-audio', () => require('../../doubles/sound.js').expoAudio);
jest.mock('react-native-volume-manager', () =>
  require('../../doubles/sound.js').loadVolumeManager(),
);
jest.mock('expo-brightness', () => require('../../doubles/sound.js').expoBrightness);
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 1,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  const digest = async (name, bytes) => createHash(name).update(bytes).digest();
  return { CryptoDigestAlgorithm: { SHA256: 'sha256' }, digest, randomUUID };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(800),
    measureFirstChildLayout: measured(800),
    measureItemLayout: measured(64),
  };
});

// Both native modules have this event; the library's mock lacks it.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
jest
  .spyOn(Image, 'resolveAssetSource')
  .mockImplementation((source) => (source.uri ? source : { uri: 'file:///bundled.png', scale: 1 }));
jest.spyOn(Image, 'getSize').mockImplementation((_uri, report) => report(1200, 900));
View.prototype.measureInWindow = (report) => report(0, 600, 390, 200);
globalThis.nativeFabricUIManager ??= {};

// What Node has and a phone lacks, so that a library which needs it fails here too.
Object.assign(globalThis, require('abort-controller/dist/abort-controller'));
for (const name of ['crypto', 'WebAssembly']) delete globalThis[name];
for (const name of ['ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];
Reflect.deleteProperty(Array.prototype, 'toSorted');
