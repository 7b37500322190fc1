import { z } from 'zod';

export const TITLE_LIMIT = 200;
export const PRIVATE_TITLE = 'Private';
export const INSTANT_TITLE = 'Instant meeting';
const UNTITLED = 'Reserved';

/** One line with no control characters, which pasted text often carries. */
export const tidyLine = (text: string): string => text.replace(/[\p{Cc}\s]+/gu, ' ').trim();

// Cuts between characters, never inside an emoji's surrogate pair.
export const clip = (text: string, limit = TITLE_LIMIT): string =>
  text.length <= limit
    ? text
    : Array.from(text.slice(0, 2 * limit))
        .slice(0, limit)
        .join('');

const withoutAddresses = (name: string): string =>
  name
    .replace(/[<(（][^\s<(（@]+@[^\s>)）]+[>)）]/g, ' ')
    .split(' ')
    .filter((word) => word !== '' && !/\S@\S/.test(word))
    .join(' ')
    .replace(/^"([^"]*)"$/, '$1');

/** The organiser's display name. Groupware often puts an address there, which is never kept. */
export function organiserName(organiser: string): string {
  const name = clip(tidyLine(organiser));
  return name.includes('@') ? withoutAddresses(name) : name;
}

/** The title that may be stored and shown for a calendar entry. */
export function publicTitle(entry: {
  subject: string;
  organiser: string;
  private: boolean;
}): string {
  if (entry.private) return PRIVATE_TITLE;
  const title = clip(tidyLine(entry.subject));
  // Exchange rooms replace the subject with the organiser's name by default, or with their address.
  const isOrganiser = title.includes('@')
    ? z.regexes.email.test(title) || title.toLowerCase() === tidyLine(entry.organiser).toLowerCase()
    : title.toLowerCase() === organiserName(entry.organiser).toLowerCase();
  return title === '' || isOrganiser ? UNTITLED : title;
}
