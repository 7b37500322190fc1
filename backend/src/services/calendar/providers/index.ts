import type { CalendarLink } from '@doorplate/core';
import { GroupwareError, type Provider, type ProviderOptions } from './provider';
import { recordsProvider } from './records';

export type { CloudAddresses, ProviderOptions } from './provider';

/** The adapter for a link. Keep it as long as the link, since it caches tokens and calendars. */
export function providerFor(link: CalendarLink, options: ProviderOptions = {}): Provider {
  if (link.provider === 'records') return recordsProvider(link, options);
  throw new GroupwareError('refused', `There is no adapter for ${link.provider}.`);
}
