import type { z } from 'zod';
import { forgetSignIn, useSignIn } from '@/stores/sign-in';
import { ServerRefusal, type Call } from './http';
import { http } from './server';

export const isSignedOut = (error: unknown): boolean =>
  error instanceof ServerRefusal && error.code === 'signed_out';

async function signed<Reply>(send: (token: string | null) => Promise<Reply>): Promise<Reply> {
  const { token } = useSignIn.getState();
  try {
    return await send(token);
  } catch (error) {
    // A late answer to an older sign-in must not end the present one.
    if (isSignedOut(error) && token && token === useSignIn.getState().token)
      await forgetSignIn({ expired: true });
    throw error;
  }
}

/** Calls as the signed-in administrator, and returns to sign-in when the server has ended it. */
export const adminHttp = {
  json: <Schema extends z.ZodType>(path: string, schema: Schema, call?: Call) =>
    signed((token) => http.json(path, schema, { ...call, token })),
  file: (path: string, mediaType: string, call?: Call) =>
    signed((token) => http.file(path, mediaType, { ...call, token })),
};
