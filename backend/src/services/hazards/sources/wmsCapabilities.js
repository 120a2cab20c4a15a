import { XMLParser } from 'fast-xml-parser';
import { Problem } from '../../../../../domain/Problem.js';

const LISTS = new Set([
  'Layer',
  'BoundingBox',
  'Dimension',
  'Extent',
  'CRS',
  'SRS',
  'Style',
  'LegendURL',
  'ServiceException',
]);
const SIDES = [
  'westBoundLongitude',
  'southBoundLatitude',
  'eastBoundLongitude',
  'northBoundLatitude',
];
const USABLE_CRS = ['EPSG:3857', 'EPSG:900913', 'CRS:84', 'EPSG:4326'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  textNodeName: 'text',
  isArray: (name, _path, _isLeaf, isAttribute) => !isAttribute && LISTS.has(name),
});

/** Parses a WMS reply, and throws the error that it reports: those come with status 200. */
export function parseReply(xml) {
  let document;
  try {
    document = parser.parse(xml, true);
  } catch {
    throw new Problem('source_unreadable', 'The reply is neither a picture nor valid XML');
  }
  const report = document.ServiceExceptionReport;
  if (report) throw new Problem('source_refused', report.ServiceException?.[0].text || 'WMS error');
  return document;
}

/** The layer whose name `fits`, followed by the layers that it inherits from. */
function lineageOf(parent, fits) {
  for (const layer of parent?.Layer ?? []) {
    const lineage = fits(layer.Name?.text ?? '') ? [] : lineageOf(layer, fits);
    if (lineage) return [...lineage, layer];
  }
  return null;
}

// GeoServer leaves the workspace, such as "dwd:", out of the names at that workspace's own address.
const bare = (name) => name.replace(/^[^:]+:/, '');

function coverageOf({
  EX_GeographicBoundingBox: named,
  LatLonBoundingBox: old,
  BoundingBox: boxes,
}) {
  if (named) return SIDES.map((side) => Number(named[side]?.text));
  const box = old ?? boxes?.find(({ CRS }) => CRS === 'CRS:84');
  if (box) return [box.minx, box.miny, box.maxx, box.maxy].map(Number);
  const turned = boxes?.find(({ CRS }) => CRS === 'EPSG:4326');
  return turned && [turned.miny, turned.minx, turned.maxy, turned.maxx].map(Number);
}

// The default run is the newest, which servers name outright or as "current".
function newestRun({ default: named = '', text = '' }) {
  const [first, last = first] = text.split(',').at(-1).trim().split('/');
  return /^\d/.test(named) ? named : last;
}

/** What is needed to ask a WMS 1.3.0 or 1.1.1 for the pictures of one layer. */
export function readCapabilities({ xml, layer: name }) {
  const document = parseReply(xml);
  const root = document.WMS_Capabilities ?? document.WMT_MS_Capabilities;
  if (!root) throw new Problem('source_unreadable', 'The reply is not a WMS capabilities document');
  const lineage =
    lineageOf(root.Capability, (listed) => listed === name) ??
    lineageOf(root.Capability, (listed) => listed === bare(name) || bare(listed) === name);
  if (!lineage) throw new Problem('source_mismatch', `The WMS has no layer named ${name}`);

  const inherited = (pick) => lineage.map(pick).find(Boolean);
  const dimension = (pattern) =>
    inherited((layer) =>
      (layer.Extent ?? layer.Dimension)?.find((each) => pattern.test(each.name)),
    );
  const times = dimension(/^time$/i)?.text;
  if (!times) throw new Problem('source_mismatch', `The layer ${name} has no time dimension`);
  const offered = lineage
    .flatMap((layer) => layer.CRS ?? layer.SRS ?? [])
    .flatMap(({ text = '' }) => text.toUpperCase().split(/\s+/));
  const crs = USABLE_CRS.find((each) => offered.includes(each));
  if (!crs)
    throw new Problem('source_mismatch', `${name} comes in neither EPSG:3857 nor EPSG:4326`);

  const runs = dimension(/reference_time$/i);
  return {
    name: lineage[0].Name.text,
    version: document.WMS_Capabilities ? '1.3.0' : '1.1.1',
    crs,
    times,
    referenceTime: runs ? newestRun(runs) : null,
    coverage: inherited(coverageOf) ?? [-180, -90, 180, 90],
    legendUrl: inherited((layer) => layer.Style?.[0].LegendURL?.[0].OnlineResource?.href) ?? null,
    credit:
      inherited((layer) => layer.Attribution?.Title?.text) ?? root.Service?.Title?.text ?? null,
  };
}
