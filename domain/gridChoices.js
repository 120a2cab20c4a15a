import definitions from 'proj4js-definitions';
import { bboxContains } from './geo.js';

// EPSG code, name, and roughly where the grid is in use.
const NATIONAL = [
  [2056, 'CH1903+ / LV95', [5.9, 45.8, 10.5, 47.9]],
  [21781, 'CH1903 / LV03', [5.9, 45.8, 10.5, 47.9]],
  [31257, 'BMN M28', [9.5, 46.7, 11.9, 47.7]],
  [31258, 'BMN M31', [11.8, 46.3, 14.9, 48.8]],
  [31259, 'BMN M34', [14.8, 46.5, 17.2, 49.1]],
  [31466, 'Gauß-Krüger 2', [5.8, 49.1, 7.5, 53.9]],
  [31467, 'Gauß-Krüger 3', [7.5, 47.3, 10.5, 55.1]],
  [31468, 'Gauß-Krüger 4', [10.5, 47.3, 13.5, 54.8]],
  [31469, 'Gauß-Krüger 5', [13.5, 48.5, 15.1, 54.8]],
  [28992, 'Rijksdriehoek (RD)', [3.2, 50.7, 7.3, 53.7]],
  [31370, 'Lambert 72', [2.5, 49.4, 6.5, 51.6]],
  [2169, 'LUREF', [5.7, 49.4, 6.6, 50.2]],
  [2154, 'Lambert-93', [-5.2, 41.3, 8.3, 51.1]],
  [27700, 'British National Grid', [-8.7, 49.8, 1.8, 60.9]],
  [2157, 'Irish Transverse Mercator', [-10.7, 51.3, -5.3, 55.5]],
  [3006, 'SWEREF 99 TM', [10.9, 55.2, 24.2, 69.1]],
  [3067, 'ETRS-TM35FIN', [19.1, 59.7, 31.6, 70.1]],
  [2180, 'PL-1992', [14.1, 49, 24.2, 54.9]],
  [2193, 'NZTM2000', [166.3, -47.4, 178.7, -34.1]],
];

/** The grid with an EPSG code, as the organization's settings hold it. Null if it is no grid. */
export function gridWithCode(code) {
  const epsg = Number(String(code).replace(/epsg:?/i, ''));
  const definition = definitions.find(([name]) => name === `EPSG:${epsg}`)?.[1];
  if (!definition || /\+proj=(longlat|geocent)/.test(definition)) return null;
  return {
    epsg,
    name: NATIONAL.find(([known]) => known === epsg)?.[1] ?? `EPSG ${epsg}`,
    definition,
  };
}

/** The national grids that are in use around a point. */
export const gridsAt = (point) =>
  NATIONAL.filter(([, , bbox]) => bboxContains(bbox, point)).map(([epsg]) => gridWithCode(epsg));
