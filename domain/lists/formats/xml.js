import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import mapKeys from 'lodash/mapKeys.js';
import omitBy from 'lodash/omitBy.js';
import { feature } from '../../geojson.js';
import { unsupported } from '../../library/fileTypes.js';
import { refusal } from '../messages.js';

/** A parsed document takes some 30 times the memory of its text. */
const MAX_XML_MB = 20;

const CONVERTERS = { kml, gpx };
const ONLY_LOOKS = /^(styleUrl|styleHash|styleMapHash|visibility|icon(-.*)?|label-.*)$/;

export function checkXmlSize(sizeBytes) {
  if (sizeBytes > MAX_XML_MB * 1024 * 1024) throw refusal('xml_too_large', { limitMb: MAX_XML_MB });
}

// Lesser errors, such as an HTML entity in KML, lose nothing. Unhandled, each would be logged.
function parse(text, mime) {
  let fault;
  const errorHandler = { fatalError: (message) => (fault ??= message) };
  const document = new DOMParser({ errorHandler }).parseFromString(text, mime);
  if (fault) throw new Error(fault);
  return document;
}

const wordsOf = (html) =>
  parse(`<p>${html.replace(/<[^<>]*>/g, ' ').replaceAll('<', '&lt;')}</p>`, 'text/html')
    .documentElement.textContent.replace(/\s+/g, ' ')
    .trim();

/** ArcGIS writes a placemark's columns as a table of names and values in its description. */
function describe(description) {
  if (typeof description !== 'object') return description === undefined ? {} : { description };
  const pairs = description.value
    .split(/<tr\b[^<>]*>/i)
    .map((row) =>
      row
        .split(/<\/tr>/i)[0]
        .split(/<t[dh]\b[^<>]*>/i)
        .slice(1),
    )
    .filter((cells) => cells.length === 2)
    .map((cells) => cells.map((cell) => wordsOf(cell).replace(/^<Null>$/, '')));
  return pairs.length ? Object.fromEntries(pairs) : { description: wordsOf(description.value) };
}

function tidy({ geometry, properties: { description, ...others } }) {
  const facts = omitBy(others, (_, key) => ONLY_LOOKS.test(key));
  // GDAL and QGIS put a waypoint's columns in a namespace of their own.
  const columns = mapKeys(facts, (_, key) => key.replace(/^ogr_/, ''));
  return feature(geometry, { ...describe(description), ...columns });
}

/** The features of a KML or GPX file. */
export function readXml(bytes) {
  checkXmlSize(bytes.length);
  const start = String.fromCharCode(...bytes.subarray(0, 100));
  const encoding = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(start)?.[1];
  const document = parse(legacyHookDecode(bytes, encoding).trimStart(), 'text/xml');
  const root = document.documentElement.localName;
  if (!Object.hasOwn(CONVERTERS, root)) throw unsupported();
  const { features } = CONVERTERS[root](document);
  // The converter marks links and picture overlays so. Neither is a thing on the ground.
  return features.filter(({ properties }) => !properties['@geometry-type']).map(tidy);
}
