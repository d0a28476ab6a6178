// Adds the service worker to dist/web.
