import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { useSignIn } from '@/stores/sign-in';
import type { CsvRequest } from './csv-request';
import { NoAnswer, withQuery } from './http';
import { serverAddress } from './server';

/** The download goes straight to disk, because a long log would not fit in a phone's memory. */
export async function saveCsv({ path, query, fileName }: CsvRequest): Promise<void> {
  const { uri } = await File.downloadFileAsync(
    serverAddress() + withQuery(path, query),
    new File(Paths.cache, fileName),
    { headers: { authorization: `Bearer ${useSignIn.getState().token}` }, idempotent: true },
  ).catch((error: unknown) => {
    throw new NoAnswer(error);
  });
  await shareAsync(uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
