import { LayerSheet } from './LayerSheet.js';

export const infoTools = { documentLayer: LayerSheet };
