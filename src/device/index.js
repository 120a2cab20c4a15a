import AsyncStorage from '@react-native-async-storage/async-storage';
import { biometrics } from './biometrics.js';
import { compass } from './compass.js';
import { readConfig } from './config.js';
import { brightness, haptics, keepAwake } from './feedback.js';
import { files, keepOutOfBackups } from './files.js';
import { location } from './location.js';
import { createMapPacks } from './mapPacks.js';
import { MapView } from './MapView.js';
import { createNetwork } from './network.js';
import { PdfView } from './PdfView.js';
import { picker } from './picker.js';
import { secrets } from './secrets.js';
import { prepareSound, sound, speech } from './sound.js';
import { appState, backButton, clipboard, clock, dialer, digest, ids, sharing } from './system.js';

/** All that the app needs of a phone. */
export function createPhoneDevice() {
  keepOutOfBackups();
  prepareSound();
  return {
    config: readConfig(),
    storage: AsyncStorage,
    secrets,
    files,
    picker,
    sharing,
    clipboard,
    dialer,
    network: createNetwork(),
    clock,
    ids,
    digest,
    biometrics,
    location,
    compass,
    haptics,
    speech,
    sound,
    keepAwake,
    brightness,
    appState,
    backButton,
    MapView,
    PdfView,
    mapPacks: createMapPacks(),
  };
}
