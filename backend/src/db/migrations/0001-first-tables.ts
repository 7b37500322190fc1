import { sql, type Kysely } from 'kysely';

// Plain SQL that both databases accept. Instants are bigint, and booleans are integers.
const statements = (serial: string, storedInKeyOrder: string) => `
create table installation (id integer primary key, "setUpAt" bigint not null);

create table organisations (
  id text primary key,
  name text not null,
  timezone text not null,
  "workStart" text not null,
  "workEnd" text not null,
  "workDays" text not null,
  "clockHours" integer not null,
  "kioskPinHash" text not null,
  "defaultGraceMin" integer not null,
  "defaultAlarmLeadMin" integer not null,
  "createdAt" bigint not null
);

create table accounts (
  id text primary key,
  email text not null unique,
  "passwordHash" text not null,
  "createdAt" bigint not null
);

create table admin_users (
  id text primary key references accounts,
  "orgId" text not null references organisations,
  "displayName" text not null,
  role text not null,
  "createdAt" bigint not null
);

create table sign_ins (
  id text primary key,
  "accountId" text not null references accounts,
  "expiresAt" bigint not null
);

create table rooms (
  id text primary key,
  "orgId" text not null references organisations,
  name text not null,
  capacity integer not null,
  "calendarResourceId" text,
  "resourceKey" text,
  "calendarUsername" text,
  "sealedSignIn" text,
  "graceMin" integer,
  "alarmLeadMin" integer,
  "alarmVolume" text not null,
  active integer not null,
  revision bigint not null default 1,
  version bigint not null default 1,
  "syncRunAt" bigint,
  "syncError" text,
  "syncedAt" bigint,
  "importedUntil" bigint,
  "createdAt" bigint not null,
  "deletedAt" bigint,
  unique ("orgId", "resourceKey")
);

create table devices (
  id text primary key,
  "orgId" text references organisations,
  "roomId" text references rooms,
  label text not null,
  "pairingCode" text unique,
  "pairingExpiresAt" bigint,
  "deviceSecretHash" text not null unique,
  "pairedAt" bigint
);
create index devices_by_room on devices ("roomId");

create table presence (
  "deviceId" text primary key references devices on delete cascade,
  "lastSeenAt" bigint not null,
  "askedAt" bigint,
  "awakeSince" bigint,
  "appVersion" text,
  "canSound" integer
);

create table bookings (
  id text primary key,
  "orgId" text not null,
  "roomId" text not null references rooms,
  source text not null,
  title text not null,
  "isPrivate" integer not null,
  "organiserName" text not null,
  start bigint not null,
  "end" bigint not null,
  "allDay" integer not null,
  state text not null,
  "checkedInAt" bigint,
  "checkedOutAt" bigint,
  "bookedMinutes" bigint not null,
  "receivedAt" bigint,
  "receivedInVersion" bigint,
  "graceFrom" bigint not null,
  "checkInDeadline" bigint,
  "formerStart" bigint,
  "formerEnd" bigint,
  "externalId" text,
  "seriesId" text,
  "calendarStart" bigint not null,
  "calendarEnd" bigint not null,
  "inCalendar" integer not null,
  "doorEnds" text not null,
  "holdKey" text,
  "releasedExternalId" text,
  "updatedAt" bigint not null
);
create index bookings_by_room on bookings ("roomId", "end", start);
create index bookings_by_calendar_end on bookings ("roomId", "calendarEnd");
create index bookings_by_state on bookings (state, "end", start);
create unique index live_bookings_by_external_id on bookings ("roomId", "externalId")
  where state in ('scheduled', 'checked_in');
-- Without the state in front, SQLite would prefer bookings_by_state.
create index released_occurrences
  on bookings (state, "roomId", start, "seriesId", "bookedMinutes", "isPrivate")
  where state = 'auto_cancelled' and "seriesId" is not null;

create table day_summaries (
  "roomId" text not null references rooms,
  day integer not null,
  tally text not null,
  hours text,
  primary key ("roomId", day)
) ${storedInKeyOrder};

create table summary_rebuilds ("roomId" text primary key references rooms, "doneUntil" bigint);

create table room_events (
  seq ${serial} primary key,
  id text not null unique,
  "orgId" text not null,
  "roomId" text not null references rooms,
  "bookingId" text,
  "deviceId" text,
  type text not null,
  at bigint not null,
  "receivedAt" bigint not null,
  detail text not null
);
create index room_events_by_booking on room_events ("bookingId");
create index room_events_by_time on room_events ("orgId", at, seq);
create index room_events_by_type on room_events ("orgId", type, at, seq);
create index room_events_by_room on room_events ("roomId", at, seq, type);

create table calendar_links (
  "orgId" text primary key references organisations,
  provider text not null,
  "sealedLink" text not null
);

create table calendar_writes (
  seq ${serial} primary key,
  id text not null unique,
  "roomId" text not null references rooms,
  "bookingId" text not null references bookings,
  kind text not null,
  "externalId" text,
  "holdKey" text,
  start bigint not null,
  "end" bigint not null,
  attempts integer not null default 0,
  "mayHaveLanded" integer not null default 0,
  "nextAttemptAt" bigint not null,
  "lastError" text
);
create index calendar_writes_by_room on calendar_writes ("roomId")
`;

export async function createFirstTables(db: Kysely<unknown>, engine: 'sqlite' | 'postgres') {
  const script =
    engine === 'sqlite' ? statements('integer', 'without rowid') : statements('bigserial', '');
  for (const statement of script.split(';')) await sql.raw(statement).execute(db);
}
