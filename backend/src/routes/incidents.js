import { Router } from 'express';

export const incidentsRoutes = () => Router();
