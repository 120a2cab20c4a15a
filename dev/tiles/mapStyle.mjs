import { PALETTES } from '../../domain/detail/palettes.js';
import { MAX_ZOOM } from '../../domain/regions/tiles.js';
import { groundLayers } from './groundLayers.mjs';
import { labelLayers } from './labelLayers.mjs';

/** The `day` or `night` style for the tile server at `url`. A `bare` one draws only the ground. */
export const mapStyle = (name, url, { bare } = {}) => ({
  version: 8,
  name,
  sources: {
    town: {
      type: 'vector',
      tiles: [`${url}/tiles/{z}/{x}/{y}.pbf`],
      maxzoom: MAX_ZOOM,
      attribution: '© OpenStreetMap contributors',
    },
  },
  layers: [...groundLayers(PALETTES[name]), ...labelLayers(PALETTES[name])].filter(
    ({ source }) => !(bare && source),
  ),
});
