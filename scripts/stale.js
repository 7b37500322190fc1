import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const root = path.join(import.meta.dirname, '..');

function filesIn(source) {
  if (!existsSync(source)) return [];
  if (statSync(source).isFile()) return [source];
  return readdirSync(source)
    .sort()
    .flatMap((name) => filesIn(path.join(source, name)));
}

/** Runs `work` unless the stamp file shows that it last ran on these very sources. */
export async function doIfStale(stampFile, sources, work, force = false) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesIn(path.join(root, source)))) {
    hash.update(path.relative(root, file)).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const stamp = path.join(root, stampFile);
  if (!force && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  await work();
  writeFileSync(stamp, fingerprint);
}
