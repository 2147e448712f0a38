import { once } from 'node:events';
import net from 'node:net';

/** A relay to PostgreSQL that a test can cut, and mend again. */
export const startDatabaseLink = async databaseUrl => {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isCut = false;
  let lastWords = null;

  const cut = () => {
    isCut = true;
    lastWords = null;
    for (const socket of sockets) socket.destroy();
  };

  const relay = net.createServer({ noDelay: true }, client => {
    if (isCut) return client.destroy();
    const server = net.connect({
      host: hostname || 'localhost',
      port: port || 5432,
      noDelay: true
    });
    for (const [socket, other] of [
      [client, server],
      [server, client]
    ]) {
      sockets.add(socket);
      socket
        .on('error', () => {})
        .on('close', () => {
          sockets.delete(socket);
          other.destroy();
        });
    }
    client.pipe(server);
    server.on('data', bytes =>
      lastWords && bytes.includes(lastWords) ? cut() : client.write(bytes)
    );
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${relay.address().port}`;

  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    cut,
    /** Cuts the link in place of passing on the answer that holds `text`. */
    cutAtAnswer: text => {
      lastWords = text;
    },
    mend: () => {
      isCut = false;
    },
    close: () => {
      cut();
      relay.close();
    }
  };
};
