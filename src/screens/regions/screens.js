import { RegionEditorScreen } from './editor/RegionEditorScreen.js';
import { RegionsScreen } from './RegionsScreen.js';

export const regionsScreens = { Regions: RegionsScreen, RegionEditor: RegionEditorScreen };
