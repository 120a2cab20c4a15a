import { Router } from 'express';
import { PUSH_LIMITS } from '../../../domain/sync/wire.js';
import { pull, push } from '../controllers/sync.js';
import { jsonBody } from '../middleware/bodies.js';
import { allow } from '../middleware/guards.js';

export const syncRoutes = () =>
  Router()
    .get('/sync', allow('member'), pull)
    .post('/sync', allow('member'), jsonBody(PUSH_LIMITS.bytes), push);
