import compression from 'compression';
import cors from 'cors';
import express from 'express';

import { authRoutes } from './auth/routes.js';
import { codeRoutes } from './codes/routes.js';
import { directoryRoutes } from './directory/routes.js';
import { healthRoutes } from './health/routes.js';
import { serveBrowserBuild } from './http/browserBuild.js';
import {
  MAX_REQUEST_BYTES,
  refuseUnknownRoute,
  sendErrors
} from './http/errors.js';
import { securityHeaders } from './http/securityHeaders.js';
import { messageRoutes } from './messages/routes.js';
import { pushRoutes } from './push/routes.js';

// Each takes the services, listens to its socket events and gives its routes.
const FEATURES = [
  healthRoutes,
  authRoutes,
  codeRoutes,
  pushRoutes,
  directoryRoutes,
  messageRoutes
];

const forbidCaching = (request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export const createApp = services => {
  const { config, logger } = services;
  return express()
    .set('trust proxy', config.trustProxy)
    .set('etag', false)
    .use(securityHeaders(config), forbidCaching)
    .use(cors({ origin: config.allowedOrigins }))
    .use(compression())
    .use(express.json({ limit: MAX_REQUEST_BYTES }))
    .use(FEATURES.map(feature => feature(services)))
    .use(serveBrowserBuild(logger), refuseUnknownRoute)
    .use(sendErrors(logger));
};
