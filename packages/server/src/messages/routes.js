import { Router } from 'express';

export const messageRoutes = () => Router();
