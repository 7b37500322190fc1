// Draws the app's icons into assets/images. Needs Chromium.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '../../e2e/support/chromium.js';
import { appFolder } from './expo.js';

const NIGHT = '#0f172a';
const ORANGE = 'url(#orange)';

/** A door with its plate and its handle cut out, centred on a 1024 square. */
const door = (fill, scale) => `
  <path fill="${fill}" fill-rule="evenodd" transform="translate(512 512) scale(${scale})" d="
    M-190 260 V-220 a80 80 0 0 1 80 -80 h220 a80 80 0 0 1 80 80 V260 h44 a24 24 0 0 1 0 48 H-234 a24 24 0 0 1 0 -48 Z
    M-76 -196 h152 a28 28 0 0 1 28 28 v44 a28 28 0 0 1 -28 28 h-152 a28 28 0 0 1 -28 -28 v-44 a28 28 0 0 1 28 -28 Z
    M72 52 a32 32 0 1 0 64 0 a32 32 0 1 0 -64 0 Z" />`;

const ground = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="${NIGHT}" />`;

const pictures = {
  icon: { size: 1024, shapes: ground(0) + door(ORANGE, 1.05) },
  // Android masks this to a shape of its own, and keeps only the middle.
  'adaptive-icon': { size: 1024, shapes: door(ORANGE, 0.72) },
  splash: { size: 512, shapes: door(ORANGE, 1.2) },
  favicon: { size: 64, shapes: ground(220) + door(ORANGE, 1.25) },
  notification: { size: 96, shapes: door('#fff', 1.45) },
};

const browser = await chromium.launch(chromiumLaunchOptions());
for (const [name, { size, shapes }] of Object.entries(pictures)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <svg viewBox="0 0 1024 1024" style="position: fixed; inset: 0">
      <linearGradient id="orange" x2="1" y2="1">
        <stop stop-color="#fba53c" /><stop offset="1" stop-color="#f97316" />
      </linearGradient>
      ${shapes}
    </svg>`);
  await page.screenshot({
    path: path.join(appFolder, `assets/images/${name}.png`),
    omitBackground: true,
  });
}
await browser.close();
