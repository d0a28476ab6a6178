// Adds the service worker to dist/web. It keeps the app's own files, so that the app starts with no network.
// API answers are left to the app, which labels what it shows from its cache.
import { generateSW } from 'workbox-build';

const { warnings } = await generateSW({
    globDirectory: 'dist/web',
    globPatterns: ['**/*'],
    // The default ignores node_modules, which is where Expo files the fonts and the barcode decoder.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    // Files named by their content can come from the browser's cache, rather than be fetched a second time.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}(@\dx)?\.\w+$/,
    ignoreURLParametersMatching: [/./],
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^[^?]*\.\w+$/],
    swDest: 'dist/web/service-worker.js',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true
});

// A warning means that a file was left out, and the app would then fail only when offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
