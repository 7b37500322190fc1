import pLimit, { type LimitFunction } from 'p-limit';
import { EVERY_ROOM, PostgresCluster, soleProcess, type Cluster } from './db/cluster';
import { openDatabase, type DatabaseLocation } from './db/connection';
import { migrate } from './db/migrate';
import type { Database } from './db/tables';
import { Background } from './lib/background';
import type { Clock } from './lib/clock';
import { Secrets } from './lib/secrets';
import { Turns } from './lib/turns';
import { CalendarState } from './services/calendar/state';
import type { ProviderOptions } from './services/calendar/providers';
import { writeBack } from './services/calendar/write-queue';
import { DoorViews } from './services/kiosk/door-views';
import { PresenceLog } from './services/kiosk/presence';
import { RoomWatchers } from './services/kiosk/room-watchers';
import { tabletLookups } from './services/kiosk/tablets';

// Fewer than PostgreSQL's pool holds, so that a wave of releases keeps no check-in waiting.
const REVIEWS_AT_ONCE = 7;

/** Everything that services share. Each takes it as its first argument. */
export interface Context {
  db: Database;
  clock: Clock;
  secrets: Secrets;
  setupToken: string;
  cluster: Cluster;
  background: Background;
  logError: (error: unknown) => void;
  watchers: RoomWatchers;
  presence: PresenceLog;
  tabletLookups: ReturnType<typeof tabletLookups>;
  doorViews: DoorViews;
  /** By room. */
  deliveries: Turns;
  reviewSlots: LimitFunction;
  calendar: CalendarState;
  onWritesQueued: (roomId: string) => void;
}

export interface ContextOptions {
  database: DatabaseLocation;
  secretKey: string;
  setupToken?: string;
  clock: Clock;
  logError: (error: unknown) => void;
  cloud?: ProviderOptions['cloud'];
}

export async function openContext(options: ContextOptions): Promise<Context> {
  const { database, clock, logError, cloud } = options;
  const db = await openDatabase(database, logError);
  const secrets = new Secrets(options.secretKey);
  const background = new Background(logError);
  const watchers = new RoomWatchers();
  const doorViews = new DoorViews(db, clock);
  const onChangeElsewhere = (roomId: string) => {
    // That is also said on reconnecting, perhaps to a replica whose revisions are behind.
    if (roomId === EVERY_ROOM) doorViews.forgetAll();
    watchers.wake(roomId);
  };
  const context: Context = {
    db,
    clock,
    secrets,
    setupToken: options.setupToken ?? secrets.setupToken,
    cluster:
      database.engine === 'postgres'
        ? new PostgresCluster(database.url, secrets.keyId, onChangeElsewhere)
        : soleProcess,
    background,
    logError,
    watchers,
    presence: new PresenceLog(db),
    tabletLookups: tabletLookups(db),
    doorViews,
    deliveries: new Turns(),
    reviewSlots: pLimit(REVIEWS_AT_ONCE),
    calendar: new CalendarState({ cloud, signal: background.signal }),
    onWritesQueued: (roomId) => background.start(() => writeBack(context, roomId)),
  };
  try {
    await context.cluster.join();
    await migrate(db, database.engine);
  } catch (error) {
    await closeContext(context);
    throw error;
  }
  return context;
}

export async function closeContext(context: Context): Promise<void> {
  await context.background.stop();
  await context.presence.flush().catch(context.logError);
  await context.cluster.close();
  await context.db.destroy();
}
