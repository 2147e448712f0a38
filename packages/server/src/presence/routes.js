import { Router } from 'express';

export const presenceRoutes = () => Router();
