import type { z } from 'zod';
import { ServerRefusal, TIMEOUT_MS, type Call as HttpCall } from '../http';
import type { DoorPorts } from './ports';

const BROKEN_RULE = [409, 422];
const UNKNOWN_TO_SERVER = ['device_unknown', 'pairing_unknown'];

export type Answer<T> =
  | { kind: 'ok'; value: T }
  | { kind: 'refused'; error: ServerRefusal }
  /** Our own server does not know the credential. */
  | { kind: 'unknown' }
  /** No answer, or one that may be a proxy's or a captive portal's. Worth trying again. */
  | { kind: 'unreachable' };

export interface Call<T> extends HttpCall {
  path: string;
  reply: z.ZodType<T>;
  /** How long the server may rightly take, on top of the usual limit. */
  patience?: number;
}

export async function callServer<T>(
  { http }: DoorPorts,
  { path, reply, patience = 0, ...call }: Call<T>,
): Promise<Answer<T>> {
  try {
    const value = await http.json(path, reply, { ...call, timeoutMs: TIMEOUT_MS + patience });
    return { kind: 'ok', value };
  } catch (error) {
    if (!(error instanceof ServerRefusal)) return { kind: 'unreachable' };
    if (error.status === 401 && UNKNOWN_TO_SERVER.includes(error.code)) return { kind: 'unknown' };
    const isFinal = BROKEN_RULE.includes(error.status) || error.code === 'invalid';
    return isFinal ? { kind: 'refused', error } : { kind: 'unreachable' };
  }
}
