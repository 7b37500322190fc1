import { StartError } from './lib/errors';
import { readSettings } from './lib/settings';
import { serve } from './serve';

try {
  await serve(readSettings(process.env));
} catch (error) {
  console.error(
    error instanceof StartError ? error.message : `Doorplate could not start: ${error}`,
  );
  process.exitCode = 1;
}
