import { MapScreen } from './MapScreen.js';

export const mapScreens = { Map: MapScreen };
