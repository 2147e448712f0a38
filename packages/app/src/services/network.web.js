export const network = {
  subscribe: listener => {
    const stop = new AbortController();
    const listen = (target, event, isConnected) =>
      target?.addEventListener(event, () => listener(isConnected()), {
        signal: stop.signal
      });
    listen(window, 'online', () => true);
    listen(window, 'offline', () => false);
    listen(navigator.connection, 'change', () => navigator.onLine);
    // onLine is false on a machine with loopback alone, where Jarang works.
    listener(true);
    return () => stop.abort();
  }
};
