// Lets the browser app open with no network. It keeps the app's own files and never an API reply.
/* global self, caches */

const CACHE = 'app-files';
const PAGE_TIMEOUT_MS = 4000;

// These files have a hash of their content in their names, so a kept copy is never stale.
const isAppFile = (path) => /^\/(_expo\/static|assets)\//.test(path);

const filesNamedIn = (text) =>
  [...text.matchAll(/"(\/[^"\s]+\.\w+)"/g)].map((match) => match[1]).filter(isAppFile);

async function keepFiles(cache, paths) {
  for (const path of new Set(paths)) if (!(await cache.match(path))) await cache.add(path);
}

/** The page is replaced only after all that it needs is kept, so the kept release is always whole. */
async function keepRelease(page) {
  const cache = await caches.open(CACHE);
  const linked = filesNamedIn(await page.clone().text());
  if (linked.length === 0) return;
  await keepFiles(cache, linked);
  const sources = await Promise.all(linked.map(async (path) => (await cache.match(path)).text()));
  const needed = [...linked, ...sources.flatMap(filesNamedIn)];
  await keepFiles(cache, needed);
  await cache.put('/', page);
  const current = new Set(['/', ...needed].map((path) => new URL(path, self.origin).href));
  for (const kept of await cache.keys()) if (!current.has(kept.url)) await cache.delete(kept);
}

/** The server's page wins whenever it answers in time, so a new release shows on the next load. */
async function openPage(event) {
  const fetching = fetch('/', { cache: 'no-cache' });
  const fresh = fetching.then((page) => (page.ok ? page : null)).catch(() => null);
  event.waitUntil(fresh.then((page) => page && keepRelease(page.clone())));
  const tooLate = new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS));
  return (
    (await Promise.race([fresh, tooLate])) ?? (await caches.match('/', { ignoreVary: true })) ?? fetching
  );
}

self.addEventListener('install', (event) => {
  event.waitUntil(
    fetch('/')
      .then(keepRelease)
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.origin) return;
  if (pathname === '/') event.respondWith(openPage(event));
  else if (isAppFile(pathname)) {
    event.respondWith(caches.match(request, { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
  }
});
