import { errorReply, SECOND, type ErrorReply } from '@doorplate/core';
import ky from 'ky';
import type { z } from 'zod';

export const TIMEOUT_MS = 8 * SECOND;

/** Our server answered, and said no. */
export class ServerRefusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number, { code, message, field }: ErrorReply) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

/** Nothing answered in time, or something else did, such as a proxy or a captive portal. */
export class NoAnswer extends Error {
  constructor(cause?: unknown) {
    super('The Doorplate server did not answer. Check the connection and try again.', { cause });
  }
}

export interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  token?: string | null;
  body?: unknown;
  query?: Record<string, string | number | boolean | undefined>;
  timeoutMs?: number;
  /** An aborted call ends in `NoAnswer`. */
  signal?: AbortSignal;
}

export function withQuery(path: string, query: Call['query'] = {}): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(
    given.map(([name, value]) => [name, String(value)]),
  ).toString();
  return search ? `${path}?${search}` : path;
}

export function createHttp(address: () => string) {
  async function send<Reply>(
    path: string,
    call: Call,
    read: (response: Response) => Promise<Reply>,
  ): Promise<Reply> {
    // ky's own time-out ends at the headers, and a body can stall too.
    const limit = new AbortController();
    const abort = () => limit.abort();
    const timer = setTimeout(abort, call.timeoutMs ?? TIMEOUT_MS);
    if (call.signal?.aborted) abort();
    call.signal?.addEventListener('abort', abort);
    try {
      const response = await ky(address() + withQuery(path, call.query), {
        method: call.method ?? 'GET',
        headers: call.token ? { authorization: `Bearer ${call.token}` } : {},
        json: call.body,
        signal: limit.signal,
        retry: 0,
        timeout: false,
        throwHttpErrors: false,
      });
      if (response.ok) return await read(response);
      throw new ServerRefusal(response.status, errorReply.parse(await response.json()));
    } catch (error) {
      throw error instanceof ServerRefusal ? error : new NoAnswer(error);
    } finally {
      clearTimeout(timer);
      call.signal?.removeEventListener('abort', abort);
    }
  }

  return {
    json: <Schema extends z.ZodType>(path: string, schema: Schema, call: Call = {}) =>
      send(path, call, async (response) => schema.parse(await response.json())),

    /** A file's bytes, if the reply is of this media type. */
    file: (path: string, mediaType: string, call: Call = {}) =>
      send(path, call, async (response) => {
        if (!response.headers.get('content-type')?.startsWith(mediaType))
          throw new Error(`Expected ${mediaType}`);
        return new Uint8Array(await response.arrayBuffer());
      }),
  };
}

export type Http = ReturnType<typeof createHttp>;
