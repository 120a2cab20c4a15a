import { Router } from 'express';

export const listsRoutes = () => Router();
