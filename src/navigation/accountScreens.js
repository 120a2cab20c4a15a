import { GaugeScreen } from '../screens/hazards/gauges/GaugeScreen.js';
import { GaugesScreen } from '../screens/hazards/gauges/GaugesScreen.js';
import { ConflictsScreen } from '../screens/incidents/conflicts/ConflictsScreen.js';
import { IncidentScreen } from '../screens/incidents/detail/IncidentDetail.js';
import { IncidentsScreen } from '../screens/incidents/list/IncidentsScreen.js';
import { InfoScreen } from '../screens/info/InfoScreen.js';
import { ViewerScreen } from '../screens/info/ViewerScreen.js';
import { MapScreen } from '../screens/map/MapScreen.js';
import { MoreScreen } from '../screens/map/MoreScreen.js';
import { RegionsScreen } from '../screens/regions/RegionsScreen.js';
import { VehicleScreen } from '../screens/route/VehicleScreen.js';
import { AboutScreen } from '../screens/settings/AboutScreen.js';
import { LicencesScreen } from '../screens/settings/LicencesScreen.js';
import { LogScreen } from '../screens/settings/LogScreen.js';
import { PasswordScreen } from '../screens/settings/PasswordScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { StorageScreen } from '../screens/settings/StorageScreen.js';
import { UnsyncedScreen } from '../screens/settings/UnsyncedScreen.js';
import { adminScreens } from './adminScreens.js';

/** Every screen behind the sign-in, by route name. The first is home. */
export const accountScreens = {
  Map: MapScreen,
  More: MoreScreen,
  Vehicle: VehicleScreen,
  Incidents: IncidentsScreen,
  Incident: IncidentScreen,
  Conflicts: ConflictsScreen,
  Gauges: GaugesScreen,
  Gauge: GaugeScreen,
  Info: InfoScreen,
  Viewer: ViewerScreen,
  Regions: RegionsScreen,
  Settings: SettingsScreen,
  Unsynced: UnsyncedScreen,
  Password: PasswordScreen,
  Storage: StorageScreen,
  Log: LogScreen,
  About: AboutScreen,
  Licences: LicencesScreen,
  ...adminScreens,
};
