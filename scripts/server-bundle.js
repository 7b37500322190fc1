import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './stale.js';

/** esbuild's options. The workspaces are inlined, and the package's own dependencies stay outside. */
export function serverBundle(outdir) {
  const { dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
  const workers = readdirSync(path.join(root, 'backend/src'), { recursive: true })
    .filter((file) => file.endsWith('.worker.ts'))
    .map((file) => path.join('backend/src', file));
  return {
    absWorkingDir: root,
    entryPoints: ['backend/src/cli.ts', ...workers],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  };
}
