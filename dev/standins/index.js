import manifest from '../../package.json';
import { digest, files } from './files.js';
import { createMapPacks } from './mapPacks.js';
import { MapView } from './MapView.js';
import { network } from './network.js';
import { PdfView } from './PdfView.js';
import { picker } from './picker.js';
import * as sensors from './sensors.js';
import { secrets, storage } from './storage.js';
import * as system from './system.js';

/** What stands in for a phone in the browser. */
export function createBrowserDevice({ backendUrl, tilesUrl }) {
  const config = {
    backendUrl,
    mapStyles: { day: `${tilesUrl}/styles/day.json`, night: `${tilesUrl}/styles/night.json` },
    mapTileUrl: `${tilesUrl}/tiles/{z}/{x}/{y}.pbf`,
    version: manifest.version,
    language: navigator.language.startsWith('de') ? 'de' : 'en',
    usUnits: false,
  };
  return {
    config,
    storage,
    secrets,
    files,
    digest,
    picker,
    network,
    ...sensors,
    ...system,
    MapView,
    PdfView,
    mapPacks: createMapPacks(config),
  };
}
