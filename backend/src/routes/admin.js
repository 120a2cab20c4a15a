import { Router } from 'express';
import { MB } from '../../../domain/units.js';
import { ROSTER_BYTES } from '../../../domain/roster/fields.js';
import * as audit from '../controllers/audit.js';
import * as devices from '../controllers/devices.js';
import * as keys from '../controllers/keys.js';
import * as regions from '../controllers/regions.js';
import * as users from '../controllers/users.js';
import { jsonBody, rawBody } from '../middleware/bodies.js';
import { allow } from '../middleware/guards.js';

// A surveyed county border has tens of thousands of points.
const OUTLINE_BYTES = 4 * MB;

export const adminRoutes = () =>
  Router()
    .get('/admin/users', allow('admin'), users.list)
    .post('/admin/users', allow('admin'), jsonBody(), users.add)
    .patch('/admin/users/:id', allow('admin'), jsonBody(), users.change)
    .post('/admin/import/users', allow('admin'), rawBody(ROSTER_BYTES), users.addRoster)
    .get('/admin/devices', allow('admin'), devices.list)
    .get('/admin/regions', allow('admin'), regions.list)
    .post('/admin/regions', allow('admin'), jsonBody(OUTLINE_BYTES), regions.add)
    .patch('/admin/regions/:id', allow('admin'), jsonBody(OUTLINE_BYTES), regions.change)
    .delete('/admin/regions/:id', allow('admin'), regions.remove)
    .get('/admin/boundaries', allow('admin'), regions.boundaries)
    .get('/admin/keys', allow('admin'), keys.list)
    .post('/admin/keys', allow('admin'), jsonBody(), keys.issue)
    .delete('/admin/keys/:id', allow('admin'), keys.revoke)
    .get('/admin/record', allow('admin'), audit.list);
