import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

// Offline packs need hosted styles, and these two draw on the same tiles.
const MAP_STYLES = {
  day: 'mapbox://styles/mapbox/streets-v12',
  night: 'mapbox://styles/mapbox/dark-v11',
};
const MAP_TILES = 'https://api.mapbox.com/v4/mapbox.mapbox-streets-v8/{z}/{x}/{y}.vector.pbf';

export function readConfig() {
  const { extra, version } = Constants.expoConfig;
  const [locale] = getLocales();
  return {
    backendUrl: extra.backendUrl,
    mapStyles: MAP_STYLES,
    mapTileUrl: `${MAP_TILES}?access_token=${extra.mapboxToken}`,
    version,
    language: locale.languageCode === 'de' ? 'de' : 'en',
    usUnits: locale.measurementSystem === 'us',
  };
}
