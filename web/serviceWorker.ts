import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// This directory compiles against the DOM's types, which exclude a service worker's.
declare const self: { __WB_MANIFEST: PrecacheEntry[]; skipWaiting(): Promise<void> };

// A release takes over once all of it is cached. src/platform/web/releaseUpdates.ts handles the open tabs.
self.skipWaiting();
clientsClaim();

// Only the build is cached here. The app and the display each store their own data.
precacheAndRoute(self.__WB_MANIFEST);

registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/display.html'), {
    allowlist: [/^\/m\/[^/]+\/display\b/],
  }),
);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [/^\/(api|m|unsubscribe)\//],
  }),
);
