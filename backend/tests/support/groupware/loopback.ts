import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface SeenRequest {
  method: string;
  /** Without the query. */
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  /** Parsed if it is JSON, else the text. */
  body;
}

/** A body that is not text or bytes is sent as JSON. 'drop' closes the connection unanswered. */
export type Answer = { status?: number; headers?: Record<string, string>; body?: unknown } | 'drop';

/** `proceed` applies the call and gives the normal answer. To hang, never resolve. */
export type Interceptor = (
  request: SeenRequest,
  proceed: () => Promise<Answer>,
) => Answer | Promise<Answer>;

/** An HTTP server on loopback that records its requests and lets a test step in. */
export async function startLoopback(handle: (request: SeenRequest) => Answer | Promise<Answer>) {
  const requests: SeenRequest[] = [];
  let interceptor: Interceptor | null = null;

  const server = createServer(async (incoming, outgoing) => {
    const { pathname: path, searchParams: query } = new URL(`http://127.0.0.1${incoming.url}`);
    const { method, headers } = incoming;
    const sent = await text(incoming).catch(() => '');
    const isJson = sent !== '' && headers['content-type']?.includes('json');
    const request = { method, path, query, headers, body: isJson ? JSON.parse(sent) : sent };
    requests.push(request);
    const proceed = async () => handle(request);
    const answer = await (interceptor ? interceptor(request, proceed) : proceed());
    if (answer === 'drop') return outgoing.destroy();
    const { status = 200, body = '' } = answer;
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    outgoing.writeHead(status, {
      ...(!isRaw && { 'content-type': 'application/json' }),
      ...answer.headers,
    });
    outgoing.end(isRaw ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    intercept(next: Interceptor | null) {
      interceptor = next;
    },
    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
