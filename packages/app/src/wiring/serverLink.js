/** Opens the socket to our server, once every feature listens to it. */
export const wireServerLink = (session, { adapters }) => {
  const { account, realtime } = session;
  const showLink = () =>
    account.setState({ isServerConnected: realtime.isConnected() });
  const connectIf = isUsable => isUsable && realtime.connect();

  realtime.on('connect', showLink);
  realtime.on('disconnect', showLink);
  session.onClose(
    adapters.network.subscribe(connectIf),
    adapters.foreground.subscribe(connectIf),
    realtime.close
  );
};
