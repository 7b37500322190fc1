import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, 'chromium'))
    .find(existsSync);
  const found = process.env.CHROMIUM_PATH ?? onPath;
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH to it.');
  return found;
}

export const chromiumLaunchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--disable-background-networking'],
});
