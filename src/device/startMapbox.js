import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import once from 'lodash/once.js';

/** Comes before any other use of Mapbox. Without a token, turning telemetry off crashes Android. */
export const startMapbox = once(async (token) => {
  await setAccessToken(token);
  setTelemetryEnabled(false);
});
