import { Router } from 'express';

export const documentsRoutes = () => Router();
