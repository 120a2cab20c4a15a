import { Router } from 'express';
import { MAX_FILE_BYTES } from '../../../domain/library/fileTypes.js';
import { importFile, importRows, noteSource } from '../controllers/lists.js';
import { rawBody } from '../middleware/bodies.js';
import { allow } from '../middleware/guards.js';

const file = [noteSource, rawBody(MAX_FILE_BYTES)];

export const listsRoutes = () =>
  Router()
    .post('/admin/import/hydrants', allow('admin'), file, importFile('hydrants'))
    .post('/admin/import/objects', allow('admin'), file, importFile('objects'))
    .post('/admin/import/hydrants/rows', allow('admin'), file, importRows('hydrants'))
    .post('/admin/import/objects/rows', allow('admin'), file, importRows('objects'));
