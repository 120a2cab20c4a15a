import { Router } from 'express';
import * as documents from '../controllers/documents.js';
import { allow } from '../middleware/guards.js';

export const documentsRoutes = () =>
  Router()
    .post('/admin/documents', allow('admin'), documents.upload)
    .delete('/admin/documents/:id', allow('admin'), documents.remove)
    .get('/admin/documents/:id/versions/:fileId', allow('admin'), documents.sendVersion)
    .get('/documents/:key', allow('member'), documents.sendFile)
    .get('/documents/:key/text', allow('member'), documents.sendText)
    .get('/documents/:key/hits', allow('member'), documents.sendHits)
    .get('/documents/:key/parts/:id', allow('member'), documents.sendParts);
