import mapValues from 'lodash/mapValues.js';
import { hazardImages } from './hazards/index.js';
import { mapImages } from './map/index.js';
import { signImages } from './signs/index.js';

/** Every picture that a layer may name. All have three pixels to a point. */
export const allMapImages = mapValues(
  { ...mapImages, ...signImages, ...hazardImages },
  (image) => ({ image, scale: 3 }),
);
