import { expect, test } from 'vitest';
import { organiserName, publicTitle } from '../src';

test.each([
  ['A. Lind', 'A. Lind'],
  ['al@example.com', ''],
  ['mailto:al@example.com', ''],
  ['A. Lind <al@example.com>', 'A. Lind'],
  ['山田太郎<yamada@example.com>', '山田太郎'],
  ['"Lind, A." <al@example.com>', 'Lind, A.'],
  ['A. Lind (Sales)', 'A. Lind (Sales)'],
  ['Team @ Home', 'Team @ Home'],
])('the organiser %s is kept as "%s"', (given, kept) => expect(organiserName(given)).toBe(kept));

test.each([
  [{ subject: 'Salaries', private: true }, 'Private'],
  [{ subject: ' ' }, 'Reserved'],
  [{ subject: 'a. lind ' }, 'Reserved'],
  [{ subject: 'al@example.com', organiser: 'al@example.com' }, 'Reserved'],
  [{ subject: 'al@example.com', organiser: '' }, 'Reserved'],
  [{ subject: 'Lunch@Birch' }, 'Lunch@Birch'],
  [{ subject: 'Two\r\nlines\0' }, 'Two lines'],
  [{ subject: `x${'🎉'.repeat(300)}` }, `x${'🎉'.repeat(199)}`],
])('%o gets the title %s', (entry, title) =>
  expect(publicTitle({ organiser: 'A. Lind', private: false, ...entry })).toBe(title),
);
