import { randomUUID } from 'node:crypto';

const SPOT = { lat: 48.2, lon: 11.6 };

const sample = (defaults) => (fields) => ({ id: randomUUID(), ...defaults, ...fields });

export const anIncident = sample({ title: 'Barn fire', keyword: 'F3', ...SPOT });
export const aSymbol = sample({ symbolCode: 'engine', label: 'Engine 1', rotationDeg: 0, ...SPOT });
export const aHydrant = sample({ kind: 'pillar', ...SPOT });
export const anObject = sample({ name: 'Town hall', ...SPOT });
export const aDrawing = sample({
  kind: 'line',
  color: '#ff5252',
  geometry: {
    type: 'LineString',
    coordinates: [
      [11.6, 48.2],
      [11.61, 48.21],
    ],
  },
});

export const REGION = {
  name: 'Old town',
  bbox: [11.58, 48.19, 11.62, 48.21],
  minZoom: 0,
  maxZoom: 16,
};

export const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

/** A document that the server stores without much reading. */
export const aLayerFile = (padding = '') =>
  Buffer.from(
    JSON.stringify({ type: 'Feature', geometry: aDrawing().geometry, properties: { padding } }),
  );
