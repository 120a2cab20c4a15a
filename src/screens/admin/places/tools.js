import { PlaceEditor } from './PlaceEditor.js';

export const placesTools = { editPlace: PlaceEditor };
