import { LayersSheet } from './LayersSheet.js';
import { PickPoint } from './PickPoint.js';
import { PlaceSheet } from './place/PlaceSheet.js';

export const mapTools = { place: PlaceSheet, layers: LayersSheet, pick: PickPoint };
