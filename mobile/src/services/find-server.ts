import { healthReply, SECOND } from '@doorplate/core';
import { createHttp } from './http';

const DEFAULT_PORT = 8080;
const ADDRESS = /^(?:(https?):\/\/)?([\p{L}\d_.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/u;

/** What a typed address can mean, the safest first. The path of a pasted link is dropped. */
function readings(typed: string): string[] {
  const [, scheme, host, port] = ADDRESS.exec(typed.normalize('NFKC').trim().toLowerCase()) ?? [];
  if (!host) throw new Error('Enter an address such as doorplate.example.com or 192.168.1.20:8080');
  const origins = (scheme ? [scheme] : ['https', 'http']).map(
    (each) => `${each}://${host}${port ?? ''}`,
  );
  return port || scheme === 'https' ? origins : [...origins, `http://${host}:${DEFAULT_PORT}`];
}

const answers = (address: string) =>
  createHttp(() => address)
    .json('/health', healthReply, { timeoutMs: 5 * SECOND })
    .then(
      () => true,
      () => false,
    );

export async function findServer(typed: string): Promise<string> {
  const tries = readings(typed).map((address) => ({ address, answered: answers(address) }));
  for (const { address, answered } of tries) if (await answered) return address;
  throw new Error(
    'No Doorplate server answered there. Check the address and this device’s network.',
  );
}
