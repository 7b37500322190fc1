import type { CalendarLink, Interval } from '@doorplate/core';
import type { ProviderOptions } from '../../../src/services/calendar/providers';
import type { Interceptor, SeenRequest } from './loopback';

const WEEK = 7 * 24 * 3_600_000;

/** A meeting as an organiser books it. Times are epoch milliseconds. */
export interface MeetingPlan extends Interval {
  subject?: string;
  /** The display name. With '', the organiser has only an address. */
  organiser?: string;
  private?: boolean;
  /** Makes it a weekly series of this many dates, 168 hours apart. */
  weeks?: number;
  /** 'free' is a meeting that stays listed and takes no time, as Outlook leaves cancelled ones. */
  state?: 'accepted' | 'tentative' | 'declined' | 'cancelled' | 'free';
  /** False for an entry put straight into the room's calendar, with no invitation. */
  invited?: boolean;
}

/** What every stand-in offers, so that one test can drive any kind of groupware. */
export interface GroupwareDriver {
  /** The body of PUT /calendar. */
  link: CalendarLink;
  options: ProviderOptions;
  /** Returns the room's resource id. */
  addRoom(name: string): Promise<string>;
  /** Returns an id for the two calls below. */
  addMeeting(resourceId: string, plan: MeetingPlan): Promise<string>;
  /** For a series, `week` says which date, from 0. */
  moveMeeting(resourceId: string, id: string, to: Interval, week?: number): Promise<void>;
  deleteMeeting(resourceId: string, id: string, week?: number): Promise<void>;
  /** What blocks the room, by start, worked out without Doorplate's own code. */
  holds(resourceId: string): Promise<(Interval & { subject: string })[]>;
  requests: SeenRequest[];
  intercept(handler: Interceptor | null): void;
  close(): Promise<void>;
}

export const ORGANISER_ADDRESS = 'al@example.com';

export const withDefaults = (plan: MeetingPlan) => ({
  subject: 'Sprint review',
  organiser: 'A. Lind',
  private: false,
  state: 'accepted',
  invited: true,
  ...plan,
});

export const datesOf = ({ start, end, weeks = 1 }: MeetingPlan): Interval[] =>
  Array.from({ length: weeks }, (_, week) => ({
    start: start + week * WEEK,
    end: end + week * WEEK,
  }));

export const slugOf = (name: string) => name.toLowerCase().replace(/\W+/g, '-');

export const byStart = (a: Interval, b: Interval) => a.start - b.start;
