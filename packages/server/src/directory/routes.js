import { Router } from 'express';

export const directoryRoutes = () => Router();
