/* global BUILD, FILES */
// The service worker. writeOfflineWorker.mjs puts its two constants in front.
const PATIENCE_MS = 3000;

const keepThisBuild = async () => {
  await (await caches.open(BUILD)).addAll(FILES);
  await self.skipWaiting();
};

const dropOtherBuilds = async () => {
  const others = (await caches.keys()).filter(name => name !== BUILD);
  await Promise.all(others.map(name => caches.delete(name)));
};

/** The server's page comes first, so that an upgrade shows at once. */
const freshPage = request =>
  Promise.race([
    fetch(request).then(
      response => response.ok && response,
      () => null
    ),
    new Promise(resolve => setTimeout(resolve, PATIENCE_MS))
  ]);

const respond = async (request, path) =>
  (path === '/' && (await freshPage(request))) ||
  (await caches.match(path, { ignoreVary: true })) ||
  fetch(request);

addEventListener('install', event => event.waitUntil(keepThisBuild()));
addEventListener('activate', event => event.waitUntil(dropOtherBuilds()));
addEventListener('fetch', event => {
  const { pathname } = new URL(event.request.url);
  if (FILES.includes(pathname))
    event.respondWith(respond(event.request, pathname));
});
