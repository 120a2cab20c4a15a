import { Problem } from '../../../domain/Problem.js';
import { MAX_MAP_FILE_BYTES } from '../../../domain/routing/osm/mapFile.js';
import { TUS } from '../../../domain/tus.js';
import { insertUpload, removeUpload } from '../models/uploads.js';
import { tooLarge } from '../services/problems.js';
import { continueUpload, piecesOfBody, requireUpload } from '../services/uploads.js';

// No route takes a larger file. Each applies its own limit when the upload is used.
const MOST_BYTES = MAX_MAP_FILE_BYTES;

const requested = ({ app, user, params }) =>
  requireUpload(app.locals.context, user.orgId, params.id);

function countIn(req, header) {
  if (/^\d{1,15}$/.test(req.get(header))) return Number(req.get(header));
  throw new Problem('invalid', `${header}: A count of bytes is required`);
}

export function agreeOnVersion(req, res, next) {
  res.set('Tus-Resumable', TUS.version);
  if ([undefined, TUS.version].includes(req.get('Tus-Resumable'))) return next();
  res.set('Tus-Version', TUS.version);
  throw new Problem('unsupported_version', `This is tus ${TUS.version}`, { status: 412 });
}

export function describe(_req, res) {
  res.set({
    'Tus-Version': TUS.version,
    'Tus-Extension': 'creation,termination',
    'Tus-Max-Size': MOST_BYTES,
  });
  res.status(204).end();
}

export async function create(req, res) {
  const sizeBytes = countIn(req, 'Upload-Length');
  if (sizeBytes > MOST_BYTES) throw tooLarge(MOST_BYTES);
  const upload = await insertUpload(req.app.locals.context.db, req.user.orgId, sizeBytes);
  // Relative, so that it also holds behind a proxy that serves the API under a path.
  const location = req.path.endsWith('/') ? upload.id : `uploads/${upload.id}`;
  res.status(201).location(location).json(upload);
}

export async function show(req, res) {
  const upload = await requested(req);
  res.set({ 'Upload-Offset': upload.offset, 'Upload-Length': upload.sizeBytes }).json(upload);
}

export async function append(req, res) {
  const upload = await requested(req);
  if (req.get('Content-Type') !== TUS.partType) {
    throw new Problem('unsupported_type', `Content-Type must be ${TUS.partType}`);
  }
  const start = countIn(req, 'Upload-Offset');
  const offset = await continueUpload(req.app.locals.context, upload, start, piecesOfBody(req));
  res.status(204).set('Upload-Offset', offset).end();
}

export async function remove(req, res) {
  await removeUpload(req.app.locals.context.db, await requested(req));
  res.status(204).end();
}
