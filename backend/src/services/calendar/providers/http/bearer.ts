import { MINUTE, SECOND } from '@doorplate/core';
import { z } from 'zod';
import { GroupwareError } from '../provider';
import type { Call, GroupwareClient, Reply } from './client';
import { isFault } from './failures';

const PAGE_LIMIT = 100;

const grant = z.object({ access_token: z.string().min(1), expires_in: z.coerce.number().catch(0) });

interface Token {
  value: string;
  renewAt: number;
}

/** An OAuth access token, fetched once for all the calls that wait for it. */
export class AccessToken {
  private current: Token | undefined;
  private pending: Promise<Token> | undefined;

  constructor(
    private readonly client: GroupwareClient,
    private readonly url: string,
    private readonly form: () => Promise<Record<string, string>>,
  ) {}

  async get(): Promise<string> {
    if (this.current && Date.now() < this.current.renewAt) return this.current.value;
    this.pending ??= this.request().finally(() => (this.pending = undefined));
    this.current = await this.pending;
    return this.current.value;
  }

  /** A token can be revoked before its time, so a refused one is replaced once. */
  async send(api: GroupwareClient, url: string | URL, call: Call = {}): Promise<Reply> {
    const sendWith = (token: string) =>
      api.write(url, { ...call, headers: { ...call.headers, authorization: `Bearer ${token}` } });
    const token = await this.get();
    try {
      return await sendWith(token);
    } catch (error) {
      if (!isFault(error, 'credentials')) throw error;
      if (this.current?.value === token) this.current = undefined;
      return sendWith(await this.get());
    }
  }

  private async request(): Promise<Token> {
    const body = new URLSearchParams(await this.form());
    const reply = await this.client.send(this.url, { method: 'POST', body });
    const granted = this.client.json(reply, grant, 'an access token');
    const renewAt = Date.now() + granted.expires_in * SECOND - 2 * MINUTE;
    return { value: granted.access_token, renewAt };
  }
}

/** Every page's items, or an error: half a list would look like deletions. */
export async function allPages<Item>(
  load: (cursor: string | undefined) => Promise<{ items: Item[]; next?: string | null }>,
): Promise<Item[]> {
  const pages: Item[][] = [];
  let cursor: string | undefined;
  while (pages.length < PAGE_LIMIT) {
    const { items, next } = await load(cursor);
    pages.push(items);
    if (!next) return pages.flat();
    cursor = next;
  }
  throw new GroupwareError(
    'too_large',
    `The groupware's list runs past ${PAGE_LIMIT} pages, the limit.`,
  );
}
