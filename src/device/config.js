import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

// Offline packs need hosted styles, and these two draw on the same tiles.
const MAP_STYLES = {
  day: 'mapbox://styles/mapbox/streets-v12',
  night: 'mapbox://styles/mapbox/dark-v11',
};

export function readConfig() {
  const { extra, version } = Constants.expoConfig;
  const [locale] = getLocales();
  return {
    backendUrl: extra.backendUrl,
    mapStyles: MAP_STYLES,
    version,
    language: locale.languageCode === 'de' ? 'de' : 'en',
    usUnits: locale.measurementSystem === 'us',
  };
}
