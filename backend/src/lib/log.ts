const REPEAT_AFTER_MS = 10_000;
const REMEMBERED = 100;

const printedAt = new Map<string, number>();

export const codeOf = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

/** On one line. A connection that failed on several addresses has a code, but no message. */
export const reasonOf = (error: unknown): string =>
  (error instanceof Error ? error.message || codeOf(error) : String(error)).replace(/\s+/g, ' ');

/** Skips repeats for a while, or an outage would be logged once for each tablet's every try. */
export function logError(error: unknown): void {
  const reason = reasonOf(error);
  const now = performance.now();
  if (now - (printedAt.get(reason) ?? -Infinity) < REPEAT_AFTER_MS) return;
  if (printedAt.size >= REMEMBERED) printedAt.clear();
  printedAt.set(reason, now);
  // A database error's other fields can quote a row.
  console.error(new Date().toISOString(), error instanceof Error ? error.stack : error);
}
