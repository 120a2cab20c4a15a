import sharp from 'sharp';
import { RADIANS } from '../../../../../domain/geo.js';
import { Problem } from '../../../../../domain/Problem.js';
import { fetchBytes, fetchText, linkWithin, withQuery } from './request.js';
import { parseReply } from './wmsCapabilities.js';

const PIXELS = 600;
const MOST_PIXELS = 4_000_000;
const MERCATOR_RADIUS_M = 6_378_137;

const easting = (lon) => MERCATOR_RADIUS_M * lon * RADIANS;
const northing = (lat) => MERCATOR_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS));
const latitudeAt = (metres) => Math.atan(Math.sinh(metres / MERCATOR_RADIUS_M)) / RADIANS;

const inDegrees = (crs) => crs === 'EPSG:4326' || crs === 'CRS:84';

function boxIn({ version, crs }, [west, south, east, north]) {
  if (crs === 'EPSG:4326' && version === '1.3.0') return [south, west, north, east];
  if (inDegrees(crs)) return [west, south, east, north];
  return [easting(west), northing(south), easting(east), northing(north)];
}

/** Decodes the whole picture, so that neither an error page nor half a picture is kept. */
async function fetchPixels(url, source) {
  const bytes = await fetchBytes(url, source);
  if (/^\W*</.test(bytes.toString('utf8', 0, 8))) parseReply(bytes.toString());
  try {
    const picture = sharp(bytes, { limitInputPixels: MOST_PIXELS });
    return await picture.toColourspace('srgb').raw().toBuffer({ resolveWithObject: true });
  } catch {
    throw new Problem('source_unreadable', 'The reply is not a whole picture');
  }
}

const toPng = ({ data, info: { width, height, channels } }) =>
  sharp(data, { raw: { width, height, channels } }).png().toBuffer();

/** The map stretches a picture evenly in Mercator, where rows of equal degrees are not even. */
function toMercatorRows({ data, info }, [, south, , north]) {
  const rowBytes = info.width * info.channels;
  const rows = Array.from({ length: info.height }, (_, row) => {
    const share = (row + 0.5) / info.height;
    const lat = latitudeAt(northing(north) + share * (northing(south) - northing(north)));
    const from = Math.floor(((north - lat) / (north - south)) * info.height) * rowBytes;
    return data.subarray(from, from + rowBytes);
  });
  return { data: Buffer.concat(rows), info };
}

// Without LAYER, Environment Canada lists all of its thousands of layers. Other servers ignore it.
export const fetchCapabilities = (source) =>
  fetchText(
    withQuery(source.url, {
      SERVICE: 'WMS',
      VERSION: '1.3.0',
      REQUEST: 'GetCapabilities',
      LAYER: source.layer,
    }),
    source,
  );

/** One frame as a PNG in Web Mercator. */
export async function fetchFrame(source, capabilities, bbox, time) {
  const { version, crs, name = source.layer } = capabilities;
  const pixels = await fetchPixels(
    withQuery(source.url, {
      SERVICE: 'WMS',
      VERSION: version,
      REQUEST: 'GetMap',
      LAYERS: name,
      STYLES: '',
      [version === '1.3.0' ? 'CRS' : 'SRS']: crs,
      BBOX: boxIn(capabilities, bbox),
      WIDTH: PIXELS,
      HEIGHT: PIXELS,
      FORMAT: 'image/png',
      TRANSPARENT: 'TRUE',
      TIME: new Date(time).toISOString().replace('.000', ''),
    }),
    source,
  );
  return toPng(inDegrees(crs) ? toMercatorRows(pixels, bbox) : pixels);
}

/** The source's own colour key. */
export async function fetchLegend(source, { version, legendUrl, name = source.layer }) {
  const standard = withQuery(source.url, {
    SERVICE: 'WMS',
    VERSION: version,
    REQUEST: 'GetLegendGraphic',
    SLD_VERSION: '1.1.0',
    LAYER: name,
    FORMAT: 'image/png',
  });
  const pixels = await fetchPixels(linkWithin(source.url, legendUrl) ?? standard, source);
  return { png: await toPng(pixels), width: pixels.info.width, height: pixels.info.height };
}
