import Mapbox from '@rnmapbox/maps';
import Constants from 'expo-constants';
import once from 'lodash/once.js';

/** On Android the telemetry switch builds a map, which crashes unless the token is set first. */
export const startMapbox = once(async () => {
  await Mapbox.setAccessToken(Constants.expoConfig.extra.mapboxToken);
  Mapbox.setTelemetryEnabled(false);
});
