import type {
  CalendarEntry,
  CalendarRead,
  CalendarSignIn,
  GroupwareRoom,
  Interval,
} from '@doorplate/core';

/** One room's calendar. */
export interface RoomCalendar {
  resourceId: string;
  /** The room's own sign-in, which takes the place of the link's. */
  signIn: CalendarSignIn | null;
  /** The organisation's zone, in which floating times and all-day dates are read. */
  zone: string;
}

/** A booking made at the door. Sending the same hold again creates nothing more. */
export interface Hold extends Interval {
  /** A UUID. Reads give it back as the entry's `holdKey`. */
  key: string;
  title: string;
  isPrivate: boolean;
}

/**
 * Each write gets an entry from a read made just before, so an adapter can keep what it needs on
 * the entry (an ETag, an address). It touches only the room's hold on that one occurrence.
 */
export interface CalendarWriter<Entry extends CalendarEntry = CalendarEntry> {
  /** `isOurs` is true for a hold that we created. Nothing else is ever deleted. */
  release(
    calendar: RoomCalendar,
    entry: Entry,
    why: { reason: string; isOurs: boolean },
  ): Promise<void>;
  changeEnd(calendar: RoomCalendar, entry: Entry, end: number): Promise<void>;
  /** Returns the new entry's external id. */
  create(calendar: RoomCalendar, hold: Hold): Promise<string>;
}

/** One kind of groupware. Every failure is a `GroupwareError`, and nothing here retries. */
export interface Provider<Entry extends CalendarEntry = CalendarEntry> {
  /** Proves that the link's address and credentials work. */
  testLink(): Promise<void>;
  /** Empty where the groupware has no list of rooms. */
  listRooms(): Promise<GroupwareRoom[]>;
  /** Every blocking occurrence that overlaps the window. It is complete, or it throws. */
  read(calendar: RoomCalendar, window: Interval): Promise<CalendarRead<Entry>>;
  /** A cheap value that differs whenever `read` might. Without it, `read` is the check. */
  changeMark?(calendar: RoomCalendar, window: Interval): Promise<string>;
  /** Absent for a read-only calendar. */
  writer?: CalendarWriter<Entry>;
  /** How many checks for changes, over all rooms, fit well inside the groupware's quota. */
  checksPerSecond: number;
}

export type GroupwareFault =
  | 'unreachable'
  | 'credentials'
  | 'permission'
  | 'not_found'
  | 'throttled'
  /** The entry changed between our read and our write. */
  | 'conflict'
  | 'too_large'
  | 'bad_reply'
  | 'refused';

/** The message is for an administrator. It holds no secret, secret address or meeting title. */
export class GroupwareError extends Error {
  constructor(
    readonly fault: GroupwareFault,
    message: string,
    /** How long the groupware asked us to stay away. */
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

/** Where Microsoft and Google answer. Tests aim these at stand-ins; they are never a setting. */
interface CloudAddresses {
  microsoftLogin?: string;
  microsoftGraph?: string;
  googleToken?: string;
  googleCalendar?: string;
  googleDirectory?: string;
}

export interface ProviderOptions {
  cloud?: CloudAddresses;
  /** Aborts every call in flight, for shutdown. */
  signal?: AbortSignal;
  /** How long one call may take, its body included. */
  timeoutMs?: number;
}
