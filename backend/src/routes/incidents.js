import { Router } from 'express';
import { receiveAlarm, sendClosed, sendReport, sendSituation } from '../controllers/incidents.js';
import { jsonBody } from '../middleware/bodies.js';
import { allow, allowKey } from '../middleware/guards.js';

export const incidentsRoutes = () =>
  Router()
    .post('/alarms', allowKey('alarm'), jsonBody(), receiveAlarm)
    .get('/incidents/closed', allow('member'), sendClosed)
    .get('/incidents/:id/report', allow('member'), sendReport)
    .get('/incidents/:id/situation', allow('member'), sendSituation);
