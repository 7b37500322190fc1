import { unescape } from 'node:querystring';

/** The parts of the URL's path, decoded. */
export const pathParts = (url: URL): string[] =>
  url.pathname
    .split('/')
    .filter((part) => part !== '')
    .map((part) => unescape(part));

/** An http or https address with no password in it, or null. */
export function webAddress(text: string, base?: URL): URL | null {
  const url = URL.parse(text, base?.href);
  return url && /^https?:$/.test(url.protocol) && !url.username && !url.password ? url : null;
}
