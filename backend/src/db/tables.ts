import type {
  AdminUser,
  Booking,
  CalendarWriteKind,
  Organisation,
  ProviderName,
  Room,
  RoomEvent,
} from '@doorplate/core';
import type { DaySummary } from '@doorplate/core/usage';
import type { Generated, Kysely, Selectable } from 'kysely';

// Instants are epoch milliseconds, booleans 0 or 1 and JSON is text, so one set of queries serves
// both SQLite and PostgreSQL.
export type Flag = 0 | 1;
type Stored<Model> = {
  [Field in keyof Model]: Model[Field] extends boolean
    ? Flag
    : Model[Field] extends object
      ? string
      : Model[Field];
};

export interface Tables {
  /** One row, written by the first-run set-up, so that it can succeed only once. */
  installation: { id: 1; setUpAt: number };
  organisations: Stored<Organisation>;
  accounts: { id: string; email: string; passwordHash: string; createdAt: number };
  admin_users: AdminUser;
  sign_ins: { id: string; accountId: string; expiresAt: number };

  rooms: Stored<Room> & {
    /** The resource id in one spelling. Unique, and null once the room is deleted. */
    resourceKey: string | null;
    sealedSignIn: string | null;
    /** Raised first in every transaction on the room, which locks it. */
    revision: Generated<number>;
    /** Raised when what its door shows has changed. */
    version: Generated<number>;
    syncRunAt: number | null;
    syncError: string | null;
    /** When the last good import began, and the end of its window. */
    syncedAt: number | null;
    importedUntil: number | null;
  };

  devices: {
    id: string;
    orgId: string | null;
    /** Null before pairing and after unpairing. */
    roomId: string | null;
    label: string;
    /** Kept until the secret is first used. */
    pairingCode: string | null;
    pairingExpiresAt: number | null;
    deviceSecretHash: string;
    pairedAt: number | null;
  };
  /** Apart from `devices`, because it is written in batches. */
  presence: {
    deviceId: string;
    lastSeenAt: number;
    askedAt: number | null;
    awakeSince: number | null;
    appVersion: string | null;
    canSound: Flag | null;
  };

  bookings: Stored<Booking>;
  room_events: Stored<RoomEvent> & { seq: Generated<number> };
  day_summaries: DaySummary & { roomId: string };
  /** Rooms whose summaries are out of date, but for bookings that end by `doneUntil`. */
  summary_rebuilds: { roomId: string; doneUntil: number | null };

  calendar_links: { orgId: string; provider: ProviderName; sealedLink: string };
  calendar_writes: {
    seq: Generated<number>;
    id: string;
    roomId: string;
    bookingId: string;
    kind: CalendarWriteKind;
    /** The booking as it stood when the write was queued, so that retries are identical. */
    externalId: string | null;
    holdKey: string | null;
    start: number;
    end: number;
    attempts: Generated<number>;
    /** Set before sending, and kept unless the groupware clearly refused. */
    mayHaveLanded: Generated<Flag>;
    nextAttemptAt: number;
    lastError: string | null;
  };
}

export type Database = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
