import { MINUTE } from '@doorplate/core';
import { adminHttp } from './admin-http';
import type { CsvRequest } from './csv-request';

/** A plain link cannot carry the sign-in, so the file is fetched first. */
export async function saveCsv({ path, query, fileName }: CsvRequest): Promise<void> {
  const bytes = await adminHttp.file(path, 'text/csv', { query, timeoutMs: 30 * MINUTE });
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
