import { setMaxListeners } from 'node:events';
import { SECOND } from '@doorplate/core';
import type { z } from 'zod';
import { GroupwareError, type ProviderOptions } from '../provider';
import { networkFailure, statusFailure } from './failures';

const MEGABYTE = 1024 * 1024;
const BODY_LIMIT = 20 * MEGABYTE;
const TIMEOUT_MS = 20 * SECOND;
const REDIRECT_LIMIT = 5;
const READS = ['GET', 'PROPFIND', 'REPORT'];

export interface Call {
  method?: string;
  headers?: Record<string, string>;
  body?: string | URLSearchParams;
  json?: unknown;
  /** Failing statuses that the caller handles itself. */
  expect?: number[];
}

export interface Reply {
  status: number;
  headers: Headers;
  body: Buffer;
  /** Where the reply came from, after redirects. */
  url: URL;
}

interface ClientSettings extends ProviderOptions {
  /** Starts each message, as in 'The calendar server'. */
  name: string;
  /** An address on the only origin that may be called. Null only where nothing secret is sent. */
  home: string | null;
  /** The groupware's own reading of a failure, where it knows better than the status. */
  explain?: (reply: Reply) => GroupwareError | undefined;
}

const tooLarge = (name: string): GroupwareError =>
  new GroupwareError('too_large', `${name} sent more than ${BODY_LIMIT / MEGABYTE} MB, the limit.`);

export function parseJson(reply: Reply): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(reply.body));
  } catch {
    return undefined;
  }
}

/** Every call to groupware goes through here, so that all share one set of limits and words. */
export class GroupwareClient {
  constructor(private readonly settings: ClientSettings) {
    if (settings.signal) setMaxListeners(0, settings.signal);
  }

  async send(url: string | URL, call: Call = {}): Promise<Reply> {
    const { name, signal, explain, timeoutMs = TIMEOUT_MS } = this.settings;
    const controller = new AbortController();
    const abortWith = (words: string) => () =>
      controller.abort(new GroupwareError('unreachable', words));
    const stop = abortWith('Doorplate stopped before the groupware had answered.');
    const late = abortWith(`${name} did not answer within ${timeoutMs / SECOND} seconds.`);
    const timer = setTimeout(late, timeoutMs);
    if (signal?.aborted) stop();
    signal?.addEventListener('abort', stop);
    try {
      const reply = await this.follow(new URL(url), call, controller.signal);
      if (reply.status < 300 || call.expect?.includes(reply.status)) return reply;
      throw explain?.(reply) ?? statusFailure(name, reply.status, reply.headers);
    } catch (error) {
      throw error instanceof GroupwareError ? error : networkFailure(name, error);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', stop);
    }
  }

  /** A sign-in page answers 200 too, and must not pass for a write that took effect. */
  async write(url: string | URL, call: Call): Promise<Reply> {
    const reply = await this.send(url, call);
    const isPage = /^\s*<(!doctype html|html)/i.test(reply.body.toString('utf8', 0, 200));
    if (reply.status === 200 && isPage) throw this.unexpected('a confirmation');
    return reply;
  }

  json<T>(reply: Reply, shape: z.ZodType<T>, expected: string): T {
    const parsed = shape.safeParse(parseJson(reply));
    if (!parsed.success) throw this.unexpected(expected);
    return parsed.data;
  }

  unexpected(expected: string): GroupwareError {
    return new GroupwareError(
      'bad_reply',
      `${this.settings.name} answered with something other than ${expected}. ` +
        'A sign-in page or a proxy may be in the way.',
    );
  }

  private async follow(first: URL, call: Call, signal: AbortSignal): Promise<Reply> {
    const { method = 'GET', json } = call;
    const body = json === undefined ? call.body : JSON.stringify(json);
    const headers = {
      'user-agent': 'Doorplate',
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...call.headers,
    };
    // A write that is sent on with 302 has met a sign-in page, not a new address.
    const redirects = READS.includes(method) ? [301, 302, 303, 307, 308] : [307, 308];
    let url = first;
    for (let hops = 0; hops <= REDIRECT_LIMIT; hops++) {
      this.checkOrigin(url);
      const response = await fetch(url, { method, headers, body, signal, redirect: 'manual' });
      const { status } = response;
      const location = response.headers.get('location');
      if (!redirects.includes(status) || location === null) {
        return { status, headers: response.headers, body: await this.readBody(response), url };
      }
      await response.body?.cancel();
      url = new URL(location, url);
    }
    throw new GroupwareError('bad_reply', `${this.settings.name} redirects in a circle.`);
  }

  private checkOrigin(url: URL): void {
    const { name, home } = this.settings;
    if (home === null ? /^https?:$/.test(url.protocol) : url.origin === new URL(home).origin)
      return;
    throw new GroupwareError(
      'refused',
      `${name} points to another address (${url.protocol}//${url.host}), which Doorplate does ` +
        'not follow. If that address is right, link it instead.',
    );
  }

  private async readBody(response: Response): Promise<Buffer> {
    if (Number(response.headers.get('content-length')) > BODY_LIMIT) {
      await response.body?.cancel();
      throw tooLarge(this.settings.name);
    }
    const chunks: Uint8Array[] = [];
    let size = 0;
    for await (const chunk of response.body ?? []) {
      size += chunk.length;
      if (size > BODY_LIMIT) throw tooLarge(this.settings.name);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  }
}
