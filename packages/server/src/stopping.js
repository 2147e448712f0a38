import once from 'lodash/once.js';

const WORK_LIMIT_MS = 5000;
// A phone out of reach never returns a WebSocket's goodbye.
const GOODBYE_LIMIT_MS = 500;

const waitAtMost = (ms, work) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

const keepUntilClosed = (set, stream) =>
  set.add(stream.once('close', () => set.delete(stream)));

// A request that arrives meanwhile joins the set, and is waited for too.
const finishResponses = async responses => {
  for (const response of responses) {
    await new Promise(resolve => response.once('close', resolve));
  }
};

/**
 * Gives `close()`, which finishes the work in hand and lets no client hold it
 * up, and `onClose(finish)`, awaited while sockets and the database are open.
 * Call it before Socket.IO is attached, so that long polls do not count as work.
 */
export const prepareToStop = ({ listener, io, db, logger }) => {
  const connections = new Set();
  const responses = new Set();
  const finishers = [];
  listener.on('connection', socket => keepUntilClosed(connections, socket));
  listener.on('request', (request, response) => {
    if (!listener.listening) response.setHeader('Connection', 'close');
    keepUntilClosed(responses, response);
  });

  const close = once(async () => {
    logger.info('stopping');
    listener.close();
    await waitAtMost(WORK_LIMIT_MS, finishResponses(responses));
    await waitAtMost(
      WORK_LIMIT_MS,
      Promise.all(finishers.map(finish => finish()))
    );
    await waitAtMost(GOODBYE_LIMIT_MS, io.close());
    for (const socket of connections) socket.destroy();
    await waitAtMost(WORK_LIMIT_MS, db.$client.end());
    logger.info('stopped');
  });
  return { close, onClose: finish => finishers.push(finish) };
};
