export const network = {
  subscribe: listener => {
    const stop = new AbortController();
    const options = { signal: stop.signal };
    addEventListener('online', () => listener(true, true), options);
    addEventListener('offline', () => listener(false), options);
    // This also fires for a new estimate of speed, so it proves no change.
    navigator.connection?.addEventListener(
      'change',
      () => listener(navigator.onLine),
      options
    );
    // onLine is false on a machine with loopback alone, where Jarang works.
    listener(true);
    return () => stop.abort();
  }
};
