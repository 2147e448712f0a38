import { createApp } from './app.js';
import { createListener, listen } from './listen.js';
import { createLogger } from './logger.js';
import { servePresence } from './presence/events.js';
import { createEvents } from './realtime/events.js';
import { createPeers } from './realtime/peers.js';
import { createSocketServer } from './realtime/sockets.js';
import { openCheckedDatabase } from './startup.js';
import { prepareToStop } from './stopping.js';
import { watchDatabase } from './watch.js';

/** Migrates and serves. `senders` are the `mailer` and `sms` for sign-in codes. */
export const startServer = async ({
  config,
  logger = createLogger(config.logLevel),
  ...senders
}) => {
  const listener = createListener(config);
  const db = await openCheckedDatabase(config, { logger });
  const io = createSocketServer({ db, config, logger });
  const { onClose, close } = prepareToStop({ listener, io, db, logger });
  const services = {
    ...senders,
    db,
    io,
    config,
    logger,
    onClose,
    events: createEvents({ io, logger }),
    peers: createPeers({ db, io, onClose })
  };
  servePresence(services);
  listener.on('request', createApp(services));
  io.attach(listener);

  const port = await listen(listener, config);
  watchDatabase(services);
  logger.info({ host: config.host, port }, 'listening');
  return { port, services, close };
};
