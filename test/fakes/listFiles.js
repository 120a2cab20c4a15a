// Writers of small list files in the formats that GIS programs and spreadsheets save.
import { strToU8, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues.js';

export const zipOf = (files) =>
  zipSync(
    mapValues(files, (content) =>
      typeof content === 'string' ? strToU8(content) : Uint8Array.from(content),
    ),
  );

function cellOf(value, address) {
  if (value instanceof Date)
    return `<c r="${address}" s="1"><v>${value / 86_400_000 + 25_569}</v></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

const rowOf = (cells, at) =>
  `<row r="${at + 1}">${cells.map((value, column) => cellOf(value, String.fromCharCode(65 + column) + (at + 1))).join('')}</row>`;

/** `sheets` holds each sheet's rows under its name. */
export function xlsxOf(sheets) {
  const names = Object.keys(sheets);
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (write) => names.map(write).join('');
  return zipOf({
    'xl/workbook.xml': `<workbook xmlns:r="${relations}"><sheets>${each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, at) => `<Relationship Id="r${at}" Type="${relations}/worksheet" Target="worksheets/${at}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/worksheets/${at}.xml`,
        `<worksheet><sheetData>${sheets[name].map(rowOf).join('')}</sheetData></worksheet>`,
      ]),
    ),
  });
}

function shpOf(positions) {
  const bytes = Buffer.alloc(100 + 28 * positions.length);
  bytes.writeInt32BE(9994, 0);
  bytes.writeInt32BE(bytes.length / 2, 24);
  bytes.writeInt32LE(1000, 28);
  bytes.writeInt32LE(1, 32);
  positions.forEach(([x, y], index) => {
    const at = 100 + 28 * index;
    bytes.writeInt32BE(index + 1, at);
    bytes.writeInt32BE(10, at + 4);
    bytes.writeInt32LE(1, at + 8);
    bytes.writeDoubleLE(x, at + 12);
    bytes.writeDoubleLE(y, at + 20);
  });
  return bytes;
}

const FIELD_WIDTH = 24;

function dbfOf(names, rows) {
  const header = Buffer.alloc(32 * names.length + 33);
  header[0] = 3;
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + FIELD_WIDTH * names.length, 10);
  names.forEach((name, index) => {
    header.write(`${name.padEnd(11, '\0')}C`, 32 * index + 32, 'latin1');
    header[32 * index + 48] = FIELD_WIDTH;
  });
  header[header.length - 1] = 0x0d;
  const lines = rows.map(
    (cells) => ` ${cells.map((cell) => String(cell).padEnd(FIELD_WIDTH)).join('')}`,
  );
  return Buffer.concat([header, Buffer.from(lines.join(''), 'latin1')]);
}

/** The files of a shapefile of points in Windows-1252. Each row starts with its x and y. */
export const shapefileOf = (name, columns, rows, prj) => ({
  [`${name}.shp`]: shpOf(rows),
  [`${name}.dbf`]: dbfOf(
    columns,
    rows.map((cells) => cells.slice(2)),
  ),
  [`${name}.cpg`]: 'ANSI 1252',
  ...(prj && { [`${name}.prj`]: prj }),
});

const transverseMercator = (
  name,
  datum,
  spheroid,
  easting,
  meridian,
  scale,
  unit = '"Meter",1.0',
) =>
  `PROJCS["${name}",GEOGCS["GCS_${datum}",DATUM["D_${datum}",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",${easting}],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",${meridian}],PARAMETER["Scale_Factor",${scale}],PARAMETER["Latitude_Of_Origin",0.0],UNIT[${unit}]]`;
const GRS_80 = '"GRS_1980",6378137.0,298.257222101';
const BESSEL = '"Bessel_1841",6377397.155,299.1528128';

/** As Esri's programs write them: without a code or a datum shift. */
export const PRJ = {
  utm32: transverseMercator('ETRS_1989_UTM_Zone_32N', 'ETRS_1989', GRS_80, 500000, 9, 0.9996),
  inFeet: transverseMercator(
    'Zone_32_Feet',
    'ETRS_1989',
    GRS_80,
    500000 / 0.3048,
    9,
    0.9996,
    '"Foot",0.3048',
  ),
  gaussKrueger3: transverseMercator(
    'DHDN_3_Degree_Gauss_Zone_3',
    'Deutsches_Hauptdreiecksnetz',
    BESSEL,
    3500000,
    9,
    1,
  ),
  local: transverseMercator('Town_Grid', 'Town', BESSEL, 40000, 8, 1),
};

export const kmlOf = (placemarks) =>
  `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks}</Document></kml>`;

const PLACEMARK =
  '<Placemark id="a1"><name>H-7</name><ExtendedData><Data name="Bauart"><value>Überflur</value></Data></ExtendedData><description>Straße</description><Point><coordinates>7.92482,47.97553,0</coordinates></Point></Placemark>';

/** One pillar hydrant, H-7 at 47.97553, 7.92482 with the remark "Straße", in each format. */
export const oneHydrantAs = {
  xlsx: () =>
    xlsxOf({
      Liste: [
        ['Nr', 'Breite', 'Länge', 'Bauart', 'Bemerkung'],
        ['H-7', 47.97553, 7.92482, 'Überflur', 'Straße'],
      ],
    }),
  kml: () => strToU8(kmlOf(PLACEMARK)),
  kmz: () =>
    zipOf({
      'doc.kml': kmlOf('<NetworkLink><Link><href>layers/a.kml</href></Link></NetworkLink>'),
      'layers/a.kml': kmlOf(PLACEMARK),
    }),
  gpx: () =>
    Uint8Array.from(
      Buffer.from(
        '<?xml version="1.0" encoding="ISO-8859-1"?><gpx><wpt lat="47.97553" lon="7.92482"><name>H-7</name><desc>Straße</desc><type>Überflur</type></wpt><trk><trkseg><trkpt lat="47.9" lon="7.9"/><trkpt lat="47.91" lon="7.9"/></trkseg></trk></gpx>',
        'latin1',
      ),
    ),
  zip: () =>
    zipOf(
      shapefileOf(
        'h',
        ['Nr', 'Bauart', 'Bemerkung'],
        [[419758.3, 5314139.8, 'H-7', 'Überflur', 'Straße']],
        PRJ.utm32,
      ),
    ),
};
