import { describe } from 'vitest';
import { startRadicale } from '../support/groupware/radicale';
import { startXandikos } from '../support/groupware/xandikos';
import { workingDay } from './working-day';

describe.each([
  ['Radicale', startRadicale],
  ['Xandikos', startXandikos],
])('caldav on %s', (_, start) => workingDay(start));
