import { MINUTE } from '@doorplate/core';
import { forgetSignIn } from '@/stores/sign-in';
import type { Door } from './engine';

const CHECK_EVERY = 5 * MINUTE;
const UNTOUCHED = 2 * MINUTE;
const TOUCHES = ['pointerdown', 'keydown'];

/** Each release's script has a name of its own. */
const releaseOf = (html: string) => /\/entry-\w+\.js/.exec(html)?.[0];

/** The release that a reload would bring: the service worker's if there is one, or the server's. */
async function releaseOnReload() {
  const worker = await navigator.serviceWorker?.getRegistration();
  await worker?.update();
  const page = await fetch('/index.html', { cache: 'no-store' });
  return page.ok ? releaseOf(await page.text()) : undefined;
}

/** Lets the web door reload with the server down, and take up a new release. Returns the undo. */
export function startUpkeep({ store }: Door): () => void {
  // The browser is about to be left to passers-by.
  void forgetSignIn();
  // Browsers allow a service worker only on HTTPS and on localhost.
  navigator.serviceWorker?.register('/door-worker.js').catch(console.error);

  const running = releaseOf(document.documentElement.innerHTML);
  let touchedAt = 0;
  const noteTouch = () => (touchedAt = Date.now());

  function isIdle() {
    const { view, queue } = store.getState();
    const inDemand = view && (view.band.current !== null || view.band.openForCheckIn.length > 0);
    return !inDemand && queue.length === 0 && Date.now() - touchedAt >= UNTOUCHED;
  }

  const timer = setInterval(async () => {
    const offered = await releaseOnReload().catch(() => undefined);
    if (offered && offered !== running && isIdle()) window.location.reload();
  }, CHECK_EVERY);
  for (const touch of TOUCHES) document.addEventListener(touch, noteTouch, true);

  return () => {
    clearInterval(timer);
    for (const touch of TOUCHES) document.removeEventListener(touch, noteTouch, true);
  };
}
