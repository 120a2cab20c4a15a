import { Router } from 'express';
import * as devices from '../controllers/devices.js';
import { showHealth } from '../controllers/health.js';
import { renewSession, setOwnPassword, signIn, signOut } from '../controllers/sessions.js';
import { jsonBody } from '../middleware/bodies.js';
import { allow, allowOwner, anyone, anyToken } from '../middleware/guards.js';

export const sessionsRoutes = () =>
  Router()
    .get('/health', anyone, showHealth)
    .post('/auth/login', anyone, jsonBody(), signIn)
    .post('/auth/logout', anyToken, signOut)
    .get('/auth/check', allowOwner, renewSession)
    .post('/auth/password', allowOwner, jsonBody(), setOwnPassword)
    .post('/auth/device', allow('member'), jsonBody(), devices.report);
