// Builds the web app into dist/web, with a compressed twin of each text file for the server to send.
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { writeDoorWorker } from './door-worker.js';
import { appFolder, runExpo } from './expo.js';

const exported = path.join(appFolder, 'dist');
const served = path.join(appFolder, '../dist/web');

runExpo('export', '--platform', 'web');
rmSync(served, { recursive: true, force: true });
cpSync(exported, served, { recursive: true });
await writeDoorWorker(served);

for (const name of readdirSync(served, { recursive: true })) {
  const file = path.join(served, name);
  if (/\.(js|css)$/.test(name))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}
