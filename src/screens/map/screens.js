import { MapScreen } from './MapScreen.js';
import { MoreScreen } from './MoreScreen.js';

export const mapScreens = { Map: MapScreen, More: MoreScreen };
