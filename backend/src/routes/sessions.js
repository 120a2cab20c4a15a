import { Router } from 'express';
import { MB } from '../../../domain/units.js';
import * as backup from '../controllers/accessBackup.js';
import * as devices from '../controllers/devices.js';
import { showHealth } from '../controllers/health.js';
import {
  renewSession,
  setOwnPassword,
  showDisabled,
  signIn,
  signOut,
} from '../controllers/sessions.js';
import { jsonBody } from '../middleware/bodies.js';
import { allow, allowOwner, anyone, anyToken } from '../middleware/guards.js';

export const sessionsRoutes = () =>
  Router()
    .get('/health', anyone, showHealth)
    .post('/auth/login', anyone, jsonBody(), signIn)
    .post('/auth/logout', anyToken, signOut)
    .get('/auth/check', backup.compare, allowOwner, renewSession)
    .post('/auth/password', allowOwner, jsonBody(), setOwnPassword)
    .get('/auth/backup', allow('member'), backup.read)
    .post('/auth/backup', anyone, jsonBody(4 * MB), backup.takeBack)
    .post('/auth/disabled', anyone, jsonBody(), showDisabled)
    .post('/auth/device', allow('member'), jsonBody(), devices.report);
