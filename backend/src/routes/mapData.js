import { Router } from 'express';

export const mapDataRoutes = () => Router();
