import proj4 from 'proj4';
import definitions from 'proj4js-definitions';
import { refusal } from './messages.js';

/** The systems that waterworks use most, by EPSG code. Any other code can be typed. */
export const USUAL_PROJECTIONS = {
  25832: 'ETRS89 / UTM 32N',
  25833: 'ETRS89 / UTM 33N',
  25831: 'ETRS89 / UTM 31N',
  4647: 'ETRS89 / UTM 32N (zE-N)',
  31466: 'Gauß-Krüger 2',
  31467: 'Gauß-Krüger 3',
  31468: 'Gauß-Krüger 4',
  31469: 'Gauß-Krüger 5',
  31254: 'Austria GK West',
  31255: 'Austria GK Central',
  31256: 'Austria GK East',
  2056: 'CH1903+ / LV95',
  21781: 'CH1903 / LV03',
  28992: 'Amersfoort / RD New',
  31370: 'Belgian Lambert 72',
  2154: 'Lambert-93',
  27700: 'British National Grid',
  3857: 'Web Mercator',
};

const WGS_84_RADIUS_M = 6378137;

// proj4 knows a few systems by name.
const definitionOf = (epsg) =>
  definitions.find(([code]) => code === `EPSG:${epsg}`)?.[1] ?? `EPSG:${epsg}`;
const isWkt = (system) => String(system).includes('[');

function isSameGrid(one, other) {
  const [here, there] = [one, other].map((grid) =>
    grid.inverse({ x: one.x0 + 20_000, y: one.y0 + 20_000 }),
  );
  return Math.abs(one.a - other.a) < 1 && Math.hypot(here.x - there?.x, here.y - there?.y) < 1e-6;
}

/**
 * The system that a shapefile's .prj describes: an EPSG code, or the text itself. Esri's files leave
 * out the datum shift, without which an older national system is some 100 m off, so such a one
 * counts only if it is among the usual ones.
 */
export function systemOfPrj(wkt) {
  try {
    const grid = new proj4.Proj(wkt);
    const isUsual = (code) => isSameGrid(grid, new proj4.Proj(definitionOf(code)));
    const usual = (grid.to_meter ?? 1) === 1 && Object.keys(USUAL_PROJECTIONS).find(isUsual);
    return usual || (grid.a === WGS_84_RADIUS_M || grid.datum.datum_params ? wkt : undefined);
  } catch {
    return undefined;
  }
}

export const nameOfSystem = (system) =>
  isWkt(system)
    ? system.split('"')[1].replaceAll('_', ' ')
    : (USUAL_PROJECTIONS[system] ?? `EPSG:${system}`);

/** A function from `[x, y]` to `[lon, lat]`, for an EPSG code or the text of a .prj file. */
export function projectorFor(epsg) {
  try {
    const definition = isWkt(epsg) ? epsg : definitionOf(epsg);
    const { forward } = proj4(definition, 'EPSG:4326');
    return (position) => forward(position) ?? [NaN, NaN];
  } catch {
    throw refusal('list_unknown_projection', { epsg });
  }
}
