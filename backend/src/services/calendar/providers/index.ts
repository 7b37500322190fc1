import type { CalendarLink } from '@doorplate/core';
import { caldavProvider } from './caldav';
import { googleProvider } from './google';
import { icsProvider } from './ics';
import { microsoftProvider } from './microsoft';
import type { Provider, ProviderOptions } from './provider';
import { recordsProvider } from './records';

export type { ProviderOptions } from './provider';

/** The adapter for a link. Keep it as long as the link, since it caches tokens and calendars. */
export function providerFor(link: CalendarLink, options: ProviderOptions = {}): Provider {
  switch (link.provider) {
    case 'caldav':
      return caldavProvider(link, options);
    case 'microsoft':
      return microsoftProvider(link, options);
    case 'google':
      return googleProvider(link, options);
    case 'records':
      return recordsProvider(link, options);
    case 'ics':
      return icsProvider(options);
  }
}
