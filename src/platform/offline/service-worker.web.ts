import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];
declare const self: EventTarget & { skipWaiting(): Promise<void> };

// The cache is asked first, so a weak signal never delays the start. The diary is elsewhere, and untouched.
precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
clientsClaim();

// A new version waits until it is asked for or every tab has closed, since open pages need the old files.
self.addEventListener('message', (event) => {
  if ((event as MessageEvent).data === 'takeOver') void self.skipWaiting();
});
