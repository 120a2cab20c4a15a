import Mapbox from '@rnmapbox/maps';
import Constants from 'expo-constants';
import once from 'lodash/once.js';

/**
 * Resolves to whether Mapbox may be used. On Android even the telemetry switch builds a map, and
 * any map without a token crashes, so the token comes first and nothing is called without one.
 */
export const startMapbox = once(async () => {
  const token = Constants.expoConfig.extra.mapboxToken;
  if (typeof token !== 'string' || !token) return false;
  await Mapbox.setAccessToken(token);
  Mapbox.setTelemetryEnabled(false);
  return true;
});
