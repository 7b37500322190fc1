// Builds the server into dist/server and the web app into dist/web.
import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { serverBundle } from './server-bundle.js';
import { doIfStale, root } from './stale.js';

const force = !process.argv.includes('--if-stale');
const shared = ['package.json', 'package-lock.json', 'packages/core/src'];
const appConfig = readdirSync(path.join(root, 'mobile'))
  .filter((name) => /\.(js|json)$/.test(name))
  .map((name) => `mobile/${name}`);

async function buildServer() {
  const { build } = await import('esbuild');
  rmSync(path.join(root, 'dist/server'), { recursive: true, force: true });
  await build(serverBundle('dist/server'));
}

function buildWebApp() {
  console.log('Building the web app. This takes a minute or two.');
  execFileSync(process.execPath, ['mobile/scripts/export-web.js'], { cwd: root, stdio: 'inherit' });
}

// npm runs this after every install, also after one that only the tests need.
if (!process.env.DOORPLATE_SKIP_BUILD) {
  await doIfStale('dist/.server-stamp', [...shared, 'backend/src'], buildServer, force);
  const app = ['mobile/src', 'mobile/assets', 'mobile/public', 'mobile/scripts', ...appConfig];
  await doIfStale('dist/.web-stamp', [...shared, ...app], buildWebApp, force);
}
