const asWebAddress = (resourceId: string | null) =>
  URL.parse((resourceId ?? '').replace(/^webcals?:/i, 'https:'));

/** One spelling for each calendar, so that two rooms cannot share it by typing it differently. */
export function resourceKeyOf(resourceId: string): string {
  const address = asWebAddress(resourceId);
  if (address?.host) return address.href.replace(/\/+$/, '');
  return resourceId.includes('@') ? resourceId.toLowerCase() : resourceId;
}

/** Null for an id that is not a URL. */
export const originOf = (resourceId: string | null): string | null =>
  asWebAddress(resourceId)?.origin ?? null;
