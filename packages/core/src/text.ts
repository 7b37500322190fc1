import { z } from 'zod';

export const TITLE_LIMIT = 200;
export const PRIVATE_TITLE = 'Private';
export const INSTANT_TITLE = 'Instant meeting';
const UNTITLED = 'Reserved';

/** One line with no control characters, which pasted text often carries. */
export const tidyLine = (text: string): string => text.replace(/[\p{Cc}\s]+/gu, ' ').trim();

// Cuts between characters, never inside an emoji's surrogate pair.
const clip = (text: string): string =>
  Array.from(text.slice(0, 2 * TITLE_LIMIT))
    .slice(0, TITLE_LIMIT)
    .join('');

/** The organiser's display name. Groupware often puts an address there, which is never kept. */
export const organiserName = (organiser: string): string =>
  clip(tidyLine(organiser))
    .replace(/[<(（][^\s<(（@]+@[^\s>)）]+[>)）]/g, ' ')
    .split(' ')
    .filter((word) => word !== '' && !/\S@\S/.test(word))
    .join(' ')
    .replace(/^"([^"]*)"$/, '$1');

/** The title that may be stored and shown for a calendar entry. */
export function publicTitle(entry: {
  subject: string;
  organiser: string;
  private: boolean;
}): string {
  if (entry.private) return PRIVATE_TITLE;
  const title = clip(tidyLine(entry.subject));
  // Exchange rooms replace the subject with the organiser's name by default, or with their address.
  const repeatsOrganiser =
    z.regexes.email.test(title) ||
    [tidyLine(entry.organiser), organiserName(entry.organiser)].some(
      (name) => name.toLowerCase() === title.toLowerCase(),
    );
  return title === '' || repeatsOrganiser ? UNTITLED : title;
}
