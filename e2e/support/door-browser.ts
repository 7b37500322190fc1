import { chromium } from '@playwright/test';
import { startSite } from '../../backend/tests/support/site';
import { chromiumLaunchOptions } from './chromium.js';

const QUARTER_HOUR = 900_000;

/** For benches, which have no test fixtures: a 7-inch tablet's browser, and the real server. */
export async function withDoorBrowser<T>(work: (page, site) => Promise<T>): Promise<T> {
  const site = await startSite({ running: true });
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: 1024, height: 600 } });
    // tsx names the functions that it compiles with this, also those that run in the page.
    await page.addInitScript('window.__name = (named) => named');
    return await work(page, site);
  } finally {
    await browser.close();
    await site.stop();
  }
}

/** Books quarter-hour meetings back to back. */
export function fillDay(site, from: string, count: number, fields = {}) {
  for (let index = 0; index < count; index++) {
    const start = Date.parse(from) + index * QUARTER_HOUR;
    site.groupware.put({ ...fields, start, end: start + QUARTER_HOUR });
  }
  return site.sync();
}
