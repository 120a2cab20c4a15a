import { z } from 'zod';
import { judgeSize, typeOf } from '../../../domain/library/fileTypes.js';
import { findHits } from '../../../domain/library/hits.js';
import { DERIVED, isBeingRead } from '../../../domain/library/newDocument.js';
import { Problem } from '../../../domain/Problem.js';
import { id } from '../../../domain/schemas/fields.js';
import { documentUpload } from '../../../domain/schemas/library.js';
import { listDocumentsOfFile, stageOf } from '../models/documents.js';
import { sendBlob } from '../services/blobs.js';
import { openPublishedText, publishedTexts } from '../services/documents/publish.js';
import { uploadDocument } from '../services/documents/upload.js';

const hitsQuery = z.object({ q: z.string().max(200) });

const notFound = () => new Problem('not_found', 'No such document');

async function requested({ app, user, params }) {
  const key = id.safeParse(params.key).data;
  const documents = key ? await listDocumentsOfFile(app.locals.context.db, user.orgId, key) : [];
  const document = documents.find(({ deleted }) => !deleted);
  if (!document) throw notFound();
  return document;
}

export async function upload(req, res) {
  judgeSize(Number(req.get('Content-Length')));
  const described = documentUpload.parse(req.query);
  res.status(201).json(await uploadDocument(req.app.locals.context, req.user, described, req));
}

export async function sendFile(req, res) {
  const { file, mime, title } = await requested(req);
  const filename = `${title.replace(/[/\\]/g, '-')}.${typeOf(mime)}`;
  await sendBlob(req, res, file, { mime, filename });
}

export async function sendText(req, res) {
  const document = await requested(req);
  if (isBeingRead(document)) return void res.status(202).json({ reading: document.reading });
  const pages = await publishedTexts(req.app.locals.context, document);
  res.json({ reading: document.reading, pages });
}

export async function sendHits(req, res) {
  const { context } = req.app.locals;
  const document = await requested(req);
  const { q } = hitsQuery.parse(req.query);
  if (isBeingRead(document) || (await stageOf(context.db, document.remoteKey))) {
    return void res.status(202).json({ reading: document.reading });
  }
  res.json(await findHits(await openPublishedText(context, document), document, q));
}

export async function sendParts(req, res) {
  const document = await requested(req);
  const blob = DERIVED.map((kind) => document[kind]).find((each) => each?.key === req.params.id);
  if (!blob) throw notFound();
  await sendBlob(req, res, blob);
}
