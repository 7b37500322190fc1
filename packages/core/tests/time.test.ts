import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

const iso = (instant) => new Date(instant).toISOString();

describe.each(['UTC', 'America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe'])(
  'on a host in %s',
  (hostZone) => {
    let time;
    beforeEach(async () => {
      vi.stubEnv('TZ', hostZone);
      vi.resetModules();
      time = await import('../src/time');
    });
    afterEach(() => {
      vi.unstubAllEnvs();
      vi.useRealTimers();
    });

    test.each(['2027-01-15', '2027-07-15'])('asked on %s, of a time that comes twice', (today) => {
      vi.setSystemTime(today);
      const at = (...wall) => iso(time.instantAt(...wall));
      expect(at('2027-11-07', '00:00', 'America/Havana')).toBe('2027-11-07T04:00:00.000Z');
      expect(at('2027-10-31', '00:00', 'Atlantic/Azores')).toBe('2027-10-31T00:00:00.000Z');
      expect(at('2027-10-31', '02:30', 'Europe/Berlin')).toBe('2027-10-31T00:30:00.000Z');
    });

    test.each(['Europe/Berlin', 'America/Havana', 'Australia/Lord_Howe', 'Pacific/Apia'])(
      'the clocks of %s read as Intl has them',
      (timeZone) => {
        const style = { timeZone, dateStyle: 'short', timeStyle: 'short' };
        const format = new Intl.DateTimeFormat('sv', style);
        const misread = [];
        for (let at = Date.parse('2011-01-01'); at < Date.parse('2012-01-09'); at += 7_654_321) {
          const clock = time.formatTime(at, { timezone: timeZone, clockHours: 24 });
          if (`${time.localDate(at, timeZone)} ${clock}` !== format.format(at)) misread.push(at);
        }
        expect(misread).toEqual([]);
      },
    );

    test.each([
      ['2026-03-29', 'Europe/Berlin', 23],
      ['2026-10-25', 'Europe/Berlin', 25],
      ['2026-03-08', 'America/New_York', 23],
      ['2026-09-06', 'America/Santiago', 23],
      ['2026-10-04', 'Australia/Lord_Howe', 23.5],
      ['2026-03-29', 'Asia/Tokyo', 24],
    ])('%s in %s has %d hours', (date, zone, hours) => {
      const { start, end } = time.dateSpan(date, date, zone);
      expect((end - start) / time.HOUR).toBe(hours);
    });

    test.each([
      'Europe/Berlin',
      'Europe/London',
      'America/New_York',
      'America/Santiago',
      'America/Havana',
      'Atlantic/Azores',
      'Asia/Kathmandu',
      'Pacific/Kiritimati',
    ])('every day of a year in %s starts where the day before ends', (zone) => {
      for (let date = '2026-01-01'; date < '2027'; date = time.addDays(date, 1)) {
        const start = time.startOfDate(date, zone);
        expect([time.localDate(start - 1, zone), time.localDate(start, zone)]).toEqual([
          time.addDays(date, -1),
          date,
        ]);
        expect(time.wallTime(time.instantAt(date, '09:30', zone), zone)).toEqual({
          date,
          hour: 9,
          minute: 30,
        });
      }
    });

    test("times are shown in the organisation's zone and style", () => {
      const berlin = { timezone: 'Europe/Berlin', clockHours: 24 };
      const shown = (text, style = berlin) => time.formatTime(Date.parse(text), style);
      expect(shown('2026-03-08T01:30:00Z')).toBe('02:30');
      expect(shown('2025-07-25T22:05:00Z')).toBe('00:05');
      expect(shown('2025-07-25T22:05:00Z', { ...berlin, clockHours: 12 })).toBe('12:05 AM');
      expect(shown('2025-07-25T10:05:00Z', { ...berlin, clockHours: 12 })).toBe('12:05 PM');
      expect(time.formatDate('2025-03-04')).toBe('Tue 4 March');
      expect([time.weekday('2025-03-03'), time.weekday('2025-03-09')]).toEqual([1, 7]);
      expect(iso(time.instantAt('2026-03-28', '24:00', 'Europe/Berlin'))).toBe(
        '2026-03-28T23:00:00.000Z',
      );
    });
  },
);
