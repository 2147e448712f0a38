import { Router } from 'express';
import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { latestVersion, readPage } from './pages.js';
import { requireToken } from '../auth/requireToken.js';

// Twice a directory of 200,000 people, compressed.
const CACHE_BYTES = 32 * 1024 * 1024;

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

export const directoryRoutes = services => {
  const { db } = services;
  // Phones at the same cursor share one query and one compression.
  const pages = new LRUCache({
    max: 2000,
    maxSize: CACHE_BYTES,
    sizeCalculation: (page, key) => page.length + key.length,
    ignoreFetchAbort: true,
    fetchMethod: (key, stale, { context }) => buildPage(context)
  });
  const pageAt = place =>
    pages.fetch(`${place.mark} ${place.cursor}`, { context: place });

  const buildPage = async ({ mark, cursor, isAhead }) => {
    const page = await readPage(db, cursor);
    // Whoever starts a whole copy will ask for the rest, and meet any failure then.
    if (page.more && (page.full || isAhead)) {
      pageAt({ mark, cursor: page.cursor, isAhead: true }).catch(() => {});
    }
    return gzip(JSON.stringify(page));
  };

  const sendPage = async (request, response) => {
    const cursor = String(request.query.since ?? '');
    const { mark } = await latestVersion(db);
    const page = await pageAt({ mark, cursor });
    response.type('json').vary('Accept-Encoding');
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(page);
    } else {
      response.send(await gunzip(page));
    }
  };

  return Router().get('/directory', requireToken(services), sendPage);
};
