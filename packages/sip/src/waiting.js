export const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Resolves to the final response to the request that `send(delegate)` makes. */
export const finalResponse = send =>
  new Promise(resolve => {
    const settle = ({ message, ack }) => {
      ack?.();
      resolve(message);
    };
    send({ onAccept: settle, onRedirect: settle, onReject: settle });
  });
