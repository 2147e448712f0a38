import { sql } from 'drizzle-orm';
import { Router } from 'express';
import { readFileSync } from 'node:fs';

import { databaseDown } from '../http/errors.js';

const { version } = JSON.parse(
  readFileSync(new URL('../../package.json', import.meta.url), 'utf8')
);

export const healthRoutes = ({ db }) =>
  Router().get('/health', async (request, response) => {
    await db.execute(sql`select 1`).catch(() => {
      throw databaseDown();
    });
    response.json({ product: 'jarang', version });
  });
