import { AboutScreen } from './AboutScreen.js';
import { LicencesScreen } from './LicencesScreen.js';
import { LogScreen } from './LogScreen.js';
import { PasswordScreen } from './PasswordScreen.js';
import { SettingsScreen } from './SettingsScreen.js';
import { StorageScreen } from './StorageScreen.js';
import { UnsyncedScreen } from './UnsyncedScreen.js';

export const settingsScreens = {
  Settings: SettingsScreen,
  Unsynced: UnsyncedScreen,
  Password: PasswordScreen,
  Storage: StorageScreen,
  Log: LogScreen,
  About: AboutScreen,
  Licences: LicencesScreen,
};
