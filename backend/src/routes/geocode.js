import { Router } from 'express';
import { findAddress } from '../controllers/geocode.js';
import { allow } from '../middleware/guards.js';

export const geocodeRoutes = () => Router().get('/geocode', allow('member'), findAddress);
