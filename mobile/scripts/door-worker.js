import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

// Polls skip the worker where the browser can arrange it. Otherwise they keep waking the old worker,
// and Chromium leaves a new release's waiting.
const POLLS_GO_DIRECT = `
self.addEventListener('install', (event) => {
  event.addRoutes?.({ condition: { urlPattern: '/kiosk/*' }, source: 'network' });
});
`;

/** Writes the service worker that lets the web door load while the server is down. */
export async function writeDoorWorker(webFolder) {
  // Only what the page itself names. The admin area and the charts stay off the tablet.
  const page = readFileSync(path.join(webFolder, 'index.html'), 'utf8');
  const pageFiles = page.match(/(?<=\/)_expo\/static\/[^"]+/g);
  const swDest = path.join(webFolder, 'door-worker.js');
  const { warnings } = await generateSW({
    swDest,
    globDirectory: webFolder,
    globPatterns: ['index.html', 'assets/**/chime*.wav', ...new Set(pageFiles)],
    // These names carry a hash, so the browser's own copy serves.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(door\/?)?(\?|$)/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  appendFileSync(swDest, POLLS_GO_DIRECT);
}
