// What a test needs to play the device around the app, and to look inside it.

export const setInBackground = (page, isHidden) =>
  page.evaluate(isHidden => {
    Object.defineProperty(document, 'visibilityState', {
      configurable: true,
      value: isHidden ? 'hidden' : 'visible'
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);

/** Gives a function that lists the notifications raised from now on. */
export const watchAlerts = async page => {
  await page.context().grantPermissions(['microphone', 'notifications']);
  await page.evaluate(() => {
    window.alerts = [];
    window.Notification = class extends Notification {
      constructor(...args) {
        super(...args);
        window.alerts.push(this);
      }
    };
  });
  return () =>
    page.evaluate(() =>
      window.alerts.map(({ title, body, silent }) => ({ title, body, silent }))
    );
};

export const tapLastAlert = page =>
  page.evaluate(() => window.alerts.at(-1).dispatchEvent(new Event('click')));

/** Every value in every store of the page's origin, as text by its place. */
export const everythingStored = page =>
  page.evaluate(async () => {
    const found = { ...localStorage, ...sessionStorage };
    const result = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result))
      );
    const asText = (key, value) =>
      value instanceof ArrayBuffer || ArrayBuffer.isView(value)
        ? new TextDecoder().decode(value)
        : value;

    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        for (const key of await result(store.getAllKeys())) {
          const value = await result(store.get(key));
          found[`${name} ${key}`] = JSON.stringify(value, asText);
        }
      }
      database.close();
    }
    const files = await navigator.storage.getDirectory();
    for await (const name of files.keys()) found[`file ${name}`] = name;
    for (const name of await caches.keys()) {
      for (const { url } of await (await caches.open(name)).keys()) {
        // The build's own files are the page and those with an extension.
        if (!/(\/|\.\w+)$/.test(url)) found[`cache ${url}`] = url;
      }
    }
    if (document.cookie) found.cookie = document.cookie;
    return found;
  });
