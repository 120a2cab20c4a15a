import { Router } from 'express';
import { MB } from '../../../domain/units.js';
import { receiveAlarm, sendClosed, sendReport, sendSituation } from '../controllers/incidents.js';
import { rawBody } from '../middleware/bodies.js';
import { allow, allowKey } from '../middleware/guards.js';

export const incidentsRoutes = () =>
  Router()
    .post('/alarms', allowKey('alarm'), rawBody(MB), receiveAlarm)
    .get('/incidents/closed', allow('member'), sendClosed)
    .get('/incidents/:id/report', allow('member'), sendReport)
    .get('/incidents/:id/situation', allow('member'), sendSituation);
