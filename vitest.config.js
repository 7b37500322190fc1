import path from 'node:path';
import { defineConfig } from 'vitest/config';

const needsServices = '{backend/tests,e2e}/**/*.services.test.ts';

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'mobile/src') } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'quick',
          include: ['{packages/core/tests,backend/tests,e2e}/**/*.test.ts'],
          exclude: [needsServices],
        },
      },
      {
        extends: true,
        test: {
          name: 'services',
          // The API tests run again here, on PostgreSQL.
          include: [needsServices, 'backend/tests/api/**/*.test.ts'],
          globalSetup: 'backend/tests/support/postgres-setup.ts',
        },
      },
    ],
  },
});
