import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context';

export type Routes = FastifyPluginAsyncZod<{ context: Context }>;

export const DONE = { ok: true } as const;
