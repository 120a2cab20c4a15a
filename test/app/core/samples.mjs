import { randomUUID } from 'node:crypto';
import { MIME } from '../../../domain/library/fileTypes.js';
import { plumeContours, releaseOf } from '../../../domain/plume.js';
import { circleAround } from '../../../domain/situation/shapes.js';
import { FIRE } from './support.mjs';

export const FILE = Buffer.from('{"type":"Point","coordinates":[7.8,48.1]}');
const HERE = { lat: 48.1, lon: 7.8 };
const RUN = {
  ...HERE,
  rateGs: 10,
  windSpeedMs: 3,
  windDirDeg: 270,
  stability: 'D',
  thresholds: [1, 10, 100],
};

/** A kind that devices write needs a sample here, for the walk of kinds and the simulation. */
export const SAMPLES = {
  regions: { name: 'Town', bbox: [9, 48, 9.1, 48.1], minZoom: 0, maxZoom: 14 },
  folderMoves: { from: 'Drafts', to: 'Archive' },
  folders: { path: 'Plans' },
  documents: {
    title: 'Plan',
    folder: '',
    fileId: randomUUID(),
    mime: MIME.geojson,
    sizeBytes: FILE.length,
  },
  objects: {
    ...HERE,
    name: 'Depot',
    type: 'site',
    hazards: ['gas'],
    entrance: { ...HERE, note: 'Gate 2' },
  },
  hydrants: { ...HERE, kind: 'open_water', status: 'ok', flowLpm: 800 },
  fieldReports: {
    about: 'hydrants',
    subjectId: randomUUID(),
    subjectName: 'H-7',
    finding: 'noWater',
    day: '2026-05-31',
  },
  incidents: { ...FIRE, status: 'closed' },
  drawings: { kind: 'polygon', color: 'red', ...circleAround(HERE, 50) },
  symbols: { ...HERE, symbolCode: 'engine', label: 'Engine 2' },
  plumes: { ...RUN, contours: plumeContours(releaseOf(RUN)) },
  cordons: { lat: RUN.lat, lon: RUN.lon, un: '1203', isolateM: 50, downwindM: 300 },
  closures: { geometry: { type: 'MultiPoint', coordinates: [[7.8, 48.1]] }, road: 'Mill Lane' },
  notes: { text: 'Gas is off' },
  vehicles: { name: 'Engine 2', symbolCode: 'engine', crew: 9 },
  unitEntries: { name: 'Engine 2', status: 'onScene', strength: 6, sector: 'A', task: 'Rescue' },
  handovers: { name: 'Duty commander' },
  orgSettings: { grid: { epsg: 25832, name: 'UTM 32', definition: '+proj=utm +zone=32' } },
};
