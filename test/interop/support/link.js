import { once } from 'node:events';
import net from 'node:net';

/** The network between the apps and the gateway, as a relay that can fail. */
export const startLink = async targetPort => {
  const sockets = new Set();
  let state = 'up';

  const track = socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    return socket.on('error', () => {});
  };

  const server = net.createServer({ noDelay: true }, near => {
    track(near);
    if (state === 'cut') near.destroy();
    if (state !== 'up') return;
    const far = track(net.connect(targetPort, '127.0.0.1').setNoDelay());
    near.pipe(far).pipe(near);
    far.on('error', () => near.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const cut = () => {
    state = 'cut';
    sockets.forEach(socket => socket.destroy());
  };

  return {
    port: server.address().port,
    /** Closes every connection, and refuses new ones. */
    cut,
    /** Leaves every connection half-open for good, new ones too. */
    freeze: () => {
      state = 'frozen';
      sockets.forEach(socket => socket.unpipe());
    },
    /** Keeps back what the apps send. Gives the function that lets it pass. */
    stall: () => {
      const stalled = [...sockets].filter(it => it.remotePort === targetPort);
      stalled.forEach(socket => socket.cork());
      return () => stalled.forEach(socket => socket.uncork());
    },
    /** New connections work again. */
    restore: () => {
      state = 'up';
    },
    close: () => {
      cut();
      server.close();
    }
  };
};
