/** Lets the browser open the app while our server is away. */
export const keepOfflineCopy = () =>
  addEventListener('load', () =>
    // Refused in some private windows, which keep nothing anyway.
    navigator.serviceWorker?.register('/offline.js').catch(() => {})
  );
