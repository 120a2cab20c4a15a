import { Router } from 'express';

export const geocodeRoutes = () => Router();
