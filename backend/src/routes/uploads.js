import { Router } from 'express';
import * as uploads from '../controllers/uploads.js';
import { allow, anyone } from '../middleware/guards.js';

const guard = [uploads.agreeOnVersion, allow('admin')];

export const uploadsRoutes = () =>
  Router()
    .options('/admin/uploads', anyone, uploads.describe)
    .post('/admin/uploads', guard, uploads.create)
    .get('/admin/uploads/:id', guard, uploads.show)
    .patch('/admin/uploads/:id', guard, uploads.append)
    .delete('/admin/uploads/:id', guard, uploads.remove);
