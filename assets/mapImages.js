import { hazardImages } from './hazards/index.js';
import { mapImages } from './map/index.js';
import { signImages } from './signs/index.js';

export const PIXELS_PER_POINT = 3;

/** Every picture that a layer may name. */
export const allMapImages = { ...mapImages, ...signImages, ...hazardImages };
