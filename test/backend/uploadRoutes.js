import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { Problem } from '../../domain/Problem.js';

const done = () => new Response(null, { status: 204 });

/** What has arrived of a resumable upload. */
export function uploadedIn(files, id) {
  if (!files.has(id)) throw new Problem('upload_not_found');
  return files.get(id);
}

function create({ files }) {
  const id = randomUUID();
  files.set(id, Buffer.alloc(0));
  return { id, offset: 0 };
}

const show = ({ files, param: id }) => ({ id, offset: uploadedIn(files, id).length });

function append({ files, param: id, headers, body }) {
  const bytes = uploadedIn(files, id);
  if (Number(headers.get('Upload-Offset')) !== bytes.length) {
    throw new Problem('wrong_offset', undefined, { status: 409 });
  }
  files.set(id, Buffer.concat([bytes, body]));
  return done();
}

function remove({ files, param: id }) {
  files.delete(id);
  return done();
}

export const uploadRoutes = [
  ['POST /admin/uploads', 'admin', create, 201],
  ['GET /admin/uploads/:id', 'admin', show],
  ['PATCH /admin/uploads/:id', 'admin', append],
  ['DELETE /admin/uploads/:id', 'admin', remove],
];
