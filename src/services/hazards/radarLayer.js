import { bboxRing } from '../../../domain/geojson.js';

export const frameAt = (frames, time) =>
  frames.find((frame) => frame.time === time) ?? frames.at(-1);

export const radarLayer = ({ uri, bbox }) => ({
  sources: {
    // A picture's corners run clockwise from the north-west.
    radar: { type: 'image', url: uri, coordinates: bboxRing(bbox).slice(0, 4).reverse() },
  },
  layers: [
    {
      id: 'radar',
      source: 'radar',
      type: 'raster',
      paint: {
        // Close up, one radar cell fills the screen and must not hide the streets.
        'raster-opacity': ['interpolate', ['linear'], ['zoom'], 9, 0.7, 14, 0.25],
        'raster-fade-duration': 0,
      },
    },
  ],
});
