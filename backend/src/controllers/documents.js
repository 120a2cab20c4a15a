import { z } from 'zod';
import { judgeSize, typeOf } from '../../../domain/library/fileTypes.js';
import { findHits } from '../../../domain/library/hits.js';
import { DERIVED, isBeingRead } from '../../../domain/library/newDocument.js';
import { versionsOf } from '../../../domain/library/versions.js';
import { Problem } from '../../../domain/Problem.js';
import { id } from '../../../domain/schemas/fields.js';
import { documentUpload } from '../../../domain/schemas/library.js';
import { listDocumentsOfFile, stageOf } from '../models/documents.js';
import { findRecord } from '../models/records.js';
import { sendBlob } from '../services/blobs.js';
import { openPublishedText, publishedTexts } from '../services/documents/publish.js';
import { removeForGood } from '../services/documents/removeForGood.js';
import { uploadDocument } from '../services/documents/upload.js';
import { piecesOfFile, sizeOfFile } from '../services/uploads.js';
import { workOnFile } from '../services/uploadWork.js';
import { pathId } from './pathId.js';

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
  judgeSize(await sizeOfFile(req));
  const described = documentUpload.parse(req.query);
  const { context } = req.app.locals;
  const work = () => uploadDocument(context, req.user, described, piecesOfFile(req));
  res.status(201).json(await workOnFile(req, work));
}

export async function remove(req, res) {
  res.json(await removeForGood(req.app.locals.context, req.user, pathId(req)));
}

function sendNamed(req, res, { file, mime, title }) {
  const filename = `${title.replace(/[/\\]/g, '-')}.${typeOf(mime)}`;
  return sendBlob(req, res, file, { mime, filename });
}

export async function sendFile(req, res) {
  await sendNamed(req, res, await requested(req));
}

export async function sendVersion(req, res) {
  const { db } = req.app.locals.context;
  const document = await findRecord(db, req.user.orgId, 'documents', pathId(req));
  const file = document && versionsOf(document).find(({ fileId }) => fileId === req.params.fileId);
  if (!file) throw notFound();
  await sendNamed(req, res, { file, mime: file.mime, title: document.title });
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
