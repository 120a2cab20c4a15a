import { z } from 'zod';
import { KINDS } from '../../../domain/collections.js';
import { DEFAULT_VEHICLE } from '../../../domain/routing/vehicle.js';

// A shape asks only for what its readers rely on, and lets other fields pass.
const { array, boolean, looseObject: object, number, record, string } = z;
const strings = array(string());

const points = array(object({ lat: number(), lon: number() }));
const draft = object({ kind: string(), points, undone: points });

const edit = object({
  collection: z.enum(Object.keys(KINDS)),
  editId: number(),
  record: object({ id: string() }),
  steps: array(z.enum(['upload', 'push'])),
  upload: object({ filePath: string() }).optional(),
});

/** In format 1, an edit's steps followed from its `upload`, and it replaced all earlier ones. */
function withSteps({ upload: former, ...fields }) {
  const rest = { ...fields, replacesFrom: 0 };
  if (!former) return { ...rest, steps: ['push'] };
  const { thenPush, ...request } = former;
  const upload = { ...request, expects: rest.collection === 'lists' ? 'imported' : 'version' };
  return { ...rest, upload, steps: thenPush ? ['upload', 'push'] : ['upload'] };
}

const manifest = object({
  seals: record(string(), strings),
  position: object({ cursor: number(), newest: number(), latest: object({}), held: object({}) }),
});

/** In format 1, one cursor stood for all records. */
function withStreams({ cursor, whole, seals }) {
  const version = Number(cursor);
  const held = { standing: { version, whole } };
  const position = { cursor: version, newest: version, roster: null, latest: {}, held };
  return { seals, position, undivided: true };
}

const session = object({
  // The user id in this account's keys. It stays when a restored server gives the user a new id.
  ownerId: string(),
  user: object({ id: string(), orgId: string() }),
  allowance: object({ leftMs: number(), seenAt: number() }),
});

/** In format 1, a hold on the lock had no time. The clock's last reading is when the app last ran. */
const withHeldAt = ({ holding, ...rest }) => ({
  ...rest,
  heldAt: holding ? rest.allowance.seenAt : null,
});

const verifier = object({ salt: string(), rounds: number(), hash: string() });

const settings = object({
  language: z.enum(['en', 'de']),
  units: z.enum(['metric', 'us']),
  mapMode: z.enum(['day', 'night', 'auto']),
  biometricLock: boolean(),
  vehicle: object({}),
  muted: boolean(),
  onDuty: boolean(),
}).partial();

/** Only choices are stored, so that the other settings keep following the phone. */
export const defaultSettings = ({ language, usUnits }) => ({
  language: language === 'de' ? 'de' : 'en',
  units: usUnits ? 'us' : 'metric',
  mapMode: 'auto',
  biometricLock: true,
  vehicle: DEFAULT_VEHICLE,
  muted: false,
  onDuty: false,
});

const treeImport = object({
  name: string(),
  into: string(),
  outcome: object({
    root: string(),
    counts: object({}),
    refused: array(object({ path: string() })),
    goneIds: strings,
  }).optional(),
});

const camera = object({ center: object({ lat: number(), lon: number() }), zoom: number() });

/**
 * Every JSON value on the device, by place and name. A name such as `entry/12` is defined by its
 * first part. `initial` serves while there is no value (null unless given), and `key` is for one that
 * is stored under another name. `migrations[0]` turns format 1 into format 2, and so on.
 */
export const STORED = {
  device: {
    settings: { shape: settings, initial: {} },
    session: { shape: session, migrations: [withHeldAt] },
    log: { shape: array(object({ at: number(), message: string() })), initial: [] },
    wipe: { shape: object({ queueOf: string().nullable() }), initial: { queueOf: null } },
  },
  prefs: {
    activeIncidentId: { shape: string().nullable() },
    activeUsers: { shape: number() },
    camera: { shape: camera, key: 'map.camera.v1' },
    documentLayers: { shape: strings, initial: [] },
    drive: { shape: object({ to: object({ lat: number(), lon: number() }), at: number() }) },
    favouriteIds: { shape: strings, initial: [], key: 'shelf.favouriteIds' },
    lastSyncAt: { shape: string() },
    libraryOrder: { shape: string(), initial: 'title', key: 'shelf.order' },
    logShowsDrawing: { shape: boolean(), initial: true },
    mapLayers: { shape: record(string(), boolean()), initial: {}, key: 'map.layers.v1' },
    mapUpload: { shape: object({ name: string(), sizeBytes: number() }) },
    noteMarks: { shape: record(string(), record(string(), strings)), initial: {} },
    openedDocuments: { shape: array(object({ id: string() })), initial: [], key: 'shelf.opened' },
    ownVehicleId: { shape: string().nullable() },
    recentSearches: { shape: array(object({})), initial: [], key: 'search.recent.v1' },
    regionDownloads: { shape: record(string(), object({})), initial: {} },
    rosterChangeId: { shape: string() },
    seenHandoverIds: { shape: strings, initial: [] },
    seenIncidentIds: { shape: strings, initial: [] },
    treeImport: { shape: treeImport },
    unfinishedShapes: { shape: record(string(), draft), initial: {} },
  },
  queue: {
    entry: { shape: array(edit), migrations: [(edits) => edits.map(withSteps)] },
    sender: { shape: object({ deviceId: string(), reservedUpTo: number() }) },
    unfinished: { shape: strings },
    userId: { shape: string() },
  },
  keychain: {
    verifier: { shape: verifier },
    nextVerifier: { shape: verifier },
    signedOut: { shape: strings, initial: [] },
  },
  vault: {
    checkedFiles: { shape: record(string(), number()), initial: {} },
    accessBackup: { shape: object({ cursor: string(), pages: strings }) },
    hazards: { shape: object({}) },
    lists: { shape: array(object({ id: string() })), initial: [] },
    records: { shape: manifest, migrations: [withStreams] },
  },
};
