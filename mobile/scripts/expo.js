import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const appFolder = path.join(import.meta.dirname, '..');

/** Runs Expo's command line with every call to Expo's own services turned off. */
export function runExpo(...args) {
  execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    {
      cwd: appFolder,
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
    },
  );
}
