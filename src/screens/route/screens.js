import { MapDataScreen } from './MapDataScreen.js';
import { VehicleScreen } from './VehicleScreen.js';

export const routeScreens = { MapData: MapDataScreen, Vehicle: VehicleScreen };
