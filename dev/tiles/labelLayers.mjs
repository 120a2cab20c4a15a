import { byZoom } from '../../domain/detail/roadWidths.js';
import { from, ofClass } from './groundLayers.mjs';

// The style names no glyph server, so the browser draws labels in the fonts that the app loaded.
const REGULAR = ['Nunito_400Regular'];
const BOLD = ['Nunito_700Bold'];

const ALONG_LINE = { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-max-angle': 30 };

export function labelLayers(colors) {
  const label = (id, sourceLayer, color, { layout, ...range }) => ({
    id,
    type: 'symbol',
    ...from(sourceLayer),
    ...range,
    layout: { 'text-field': ['get', 'name'], 'text-font': BOLD, ...layout },
    paint: {
      'text-color': color,
      'text-halo-color': colors.halo,
      'text-halo-width': id === 'house-number' ? 0 : 1.2,
    },
  });
  return [
    label('house-number', 'house_number', colors.faintLabel, {
      minzoom: 16,
      layout: {
        'text-field': ['get', 'number'],
        'text-font': REGULAR,
        'text-size': byZoom({ 16: 10, 19: 15 }),
      },
    }),
    label('park-name', 'place', colors.parkLabel, {
      filter: ofClass('park'),
      layout: { 'text-size': 12, 'text-max-width': 6, 'text-padding': 16 },
    }),
    label('water-name', 'waterway', colors.waterLabel, {
      minzoom: 12,
      layout: { ...ALONG_LINE, 'text-size': 13, 'text-letter-spacing': 0.12 },
    }),
    label('street-name', 'road', colors.label, {
      minzoom: 14,
      filter: ofClass('street', 'lane'),
      layout: { ...ALONG_LINE, 'text-size': byZoom({ 14: 10, 18: 15 }) },
    }),
    label('road-name', 'road', colors.label, {
      minzoom: 12.5,
      filter: ofClass('through', 'main', 'motorway'),
      layout: { ...ALONG_LINE, 'text-size': byZoom({ 13: 10.5, 18: 16 }) },
    }),
    label('district-name', 'place', colors.faintLabel, {
      maxzoom: 15,
      filter: ofClass('village', 'quarter'),
      layout: {
        'text-size': byZoom({ 10: 10, 14: 14 }),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
      },
    }),
    label('town-name', 'place', colors.label, {
      maxzoom: 14,
      filter: ofClass('town'),
      layout: { 'text-size': byZoom({ 6: 13, 12: 21 }) },
    }),
  ];
}
