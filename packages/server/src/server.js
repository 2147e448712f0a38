import once from 'lodash/once.js';

import { createApp } from './app.js';
import { openDatabase } from './db/connect.js';
import { createListener, listen } from './listen.js';
import { createLogger } from './logger.js';
import { createSocketServer } from './realtime/sockets.js';
import { watchDatabase } from './watch.js';

/** Migrates and serves. `senders` are the `mailer` and `sms` for sign-in codes. */
export const startServer = async ({
  config,
  logger = createLogger(config.logLevel),
  ...senders
}) => {
  const listener = createListener(config);
  const db = await openDatabase(config.databaseUrl, logger);
  const io = createSocketServer({ db, config, logger });
  const closers = [];
  const services = {
    ...senders,
    db,
    io,
    config,
    logger,
    // For work in hand: awaited while sockets and the database are still open.
    onClose: finish => closers.push(finish)
  };
  listener.on('request', createApp(services));
  io.attach(listener);

  const port = await listen(listener, config);
  watchDatabase(services);
  logger.info({ host: config.host, port }, 'listening');

  const close = once(async () => {
    await Promise.all(closers.map(finish => finish()));
    await io.close();
    await db.$client.end();
    logger.info('stopped');
  });
  return { port, services, close };
};
