import { Router } from 'express';

export const hazardsRoutes = () => Router();
