import { healthReply } from '@doorplate/core';
import { VERSION } from '../lib/version';
import { OPEN } from '../middleware/guards';
import type { Routes } from './route-plugin';

export const healthRoutes: Routes = async (app) => {
  app.get('/health', {
    config: OPEN,
    schema: {
      tags: ['Server'],
      summary: 'Check that Doorplate answers',
      response: { 200: healthReply },
    },
    handler: () => ({ status: 'ok', name: 'doorplate', version: VERSION }) as const,
  });
};
