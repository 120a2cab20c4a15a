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

/** A function from `[x, y]` in that system to `[lon, lat]`. */
export function projectorFor(epsg) {
  const name = `EPSG:${epsg}`;
  const definition = definitions.find(([code]) => code === name)?.[1];
  try {
    const { forward } = proj4(definition ?? name, 'EPSG:4326');
    return (position) => forward(position) ?? [NaN, NaN];
  } catch {
    throw refusal('list_unknown_projection', { epsg });
  }
}
