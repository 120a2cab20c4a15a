import { Router } from 'express';
import { MB } from '../../../domain/units.js';
import * as hazards from '../controllers/hazards.js';
import { jsonBody } from '../middleware/bodies.js';
import { allow, allowKey } from '../middleware/guards.js';

export const hazardsRoutes = () =>
  Router()
    .get('/weather', allow('member'), hazards.showWeather)
    .get('/radar', allow('member'), hazards.listRadarFrames)
    .get('/radar/:key', allow('member'), hazards.sendRadarPicture)
    .get('/gauges', allow('member'), hazards.listGauges)
    .post('/readings/weather', allowKey('readings'), jsonBody(MB), hazards.receiveWeather)
    .post('/readings/gauges', allowKey('readings'), jsonBody(MB), hazards.receiveLevels)
    .get('/admin/feeds', allow('admin'), hazards.showFeeds)
    .post('/admin/feeds/check', allow('admin'), hazards.checkFeeds);
