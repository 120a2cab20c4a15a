import { Router } from 'express';
import * as mapData from '../controllers/mapData.js';
import { allow } from '../middleware/guards.js';

export const mapDataRoutes = () =>
  Router()
    .get('/route', allow('member'), mapData.route)
    .get('/addresses', allow('member'), mapData.addresses)
    .get('/map-detail', allow('member'), mapData.detail)
    .get('/admin/map-data', allow('admin'), mapData.status)
    .post('/admin/map-data', allow('admin'), mapData.upload);
