// Lets the browser app open with no network. It keeps the app's own files and never an API reply.
/* global self, caches, APP_FILES, SCREENS_PATH */
// @ts-nocheck A worker's types cannot be checked together with a page's.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

self.importScripts('/page-policy.js');
precacheAndRoute(
  APP_FILES.map(({ url, revision }) => ({ url, revision: revision && revision + self.PAGE_POLICY })),
);

const screens = new RegExp(`^/($|\\?|${SCREENS_PATH}/)`);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { allowlist: [screens] }));

// Where release 0.1.0 kept its files.
self.addEventListener('activate', (event) => event.waitUntil(caches.delete('app-files')));

self.skipWaiting();
clientsClaim();
