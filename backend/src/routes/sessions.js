import { Router } from 'express';
import { showHealth } from '../controllers/health.js';
import { renewSession, setOwnPassword, signIn } from '../controllers/sessions.js';
import { jsonBody } from '../middleware/bodies.js';
import { allow, anyone } from '../middleware/guards.js';

export const sessionsRoutes = () =>
  Router()
    .get('/health', anyone, showHealth)
    .post('/auth/login', anyone, jsonBody(), signIn)
    .get('/auth/check', allow('member'), renewSession)
    .post('/auth/password', allow('member'), jsonBody(), setOwnPassword);
