import proj4 from 'proj4';

const BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const UTM =
  /^(\d{1,2}) ?([C-HJ-NP-X]) ?(?:E ?)?(0?\d{6}(?:\.\d+)?) ?(?:M? ?E)?[ ,;/]+(?:N ?)?(\d{1,7}(?:\.\d+)?) ?(?:M? ?N)?$/;
const MGRS = /^(\d{1,2}) ?([C-HJ-NP-X]) ?([A-HJ-NP-Z][A-HJ-NP-V]) ?(\d{2,10})(?: (\d{2,5}))?$/;

const isZone = (zone) => zone >= 1 && zone <= 60;

function inBand({ lat }, band) {
  const south = BANDS.indexOf(band) * 8 - 80;
  return lat >= south - 0.5 && lat <= south + (band === 'X' ? 12.5 : 8.5);
}

function fromUtm([, zone, letter, easting, northing]) {
  const read = (south) => {
    const system = `+proj=utm +zone=${Number(zone)} +datum=WGS84${south ? ' +south' : ''}`;
    const [lon, lat] = proj4(system).inverse([Number(easting), Number(northing)]);
    return { lat, lon };
  };
  const point = read(letter < 'N');
  if (inBand(point, letter)) return point;
  // Where N or S is not the latitude band, it names the hemisphere.
  const byHemisphere = 'NS'.includes(letter) && read(letter === 'S');
  return Math.abs(byHemisphere.lat) <= 84 ? byHemisphere : null;
}

function fromMgrs([, zone, band, square, first, second = '']) {
  const digits = first + second;
  if (digits.length < 4 || digits.length % 2 || (second && second.length !== first.length))
    return null;
  try {
    const [lon, lat] = proj4.mgrs.toPoint(`${zone}${band}${square}${digits}`);
    // Each zone uses only eight of the column letters.
    const columns = ['STUVWXYZ', 'ABCDEFGH', 'JKLMNPQR'][zone % 3];
    return columns.includes(square[0]) && inBand({ lat }, band) ? { lat, lon } : null;
  } catch {
    return null;
  }
}

/** A UTM or MGRS reference, in capitals with single spaces. Null for any other text. */
export function parseGridReference(text) {
  const [utm, mgrs] = [UTM.exec(text), MGRS.exec(text)];
  if (!isZone((utm ?? mgrs)?.[1])) return null;
  return utm ? fromUtm(utm) : fromMgrs(mgrs);
}

/** The MGRS reference to the metre, or null near the poles, where there is none. */
export function formatMgrs({ lat, lon }) {
  if (lat < -80 || lat > 84) return null;
  return proj4.mgrs.forward([lon, lat], 5).replace(/(..)(\d{5})(\d{5})$/, ' $1 $2 $3');
}
