import cron from 'node-cron';
import type { Context } from './context';
import { importAllRooms } from './services/calendar/import';
import { checkForChanges, WATCH_TICK_SECONDS } from './services/calendar/watch';
import { writeBackAllRooms } from './services/calendar/write-queue';
import { organisationIds } from './services/organisations';
import { forgetExpiredCodes } from './services/pairing';
import { reviewAllRooms } from './services/review';
import { forgetExpiredSignIns } from './services/sign-ins';

type Job = (context: Context) => Promise<unknown>;

/** Of several processes on one database, the one with the lock runs it. */
const inOneProcess =
  (job: Job): Job =>
  async (context) =>
    (await context.cluster.tryLock('jobs')) && job(context);

const perOrganisation =
  (job: (context: Context, orgId: string) => Promise<void>): Job =>
  async (context) =>
    Promise.all((await organisationIds(context.db)).map((orgId) => job(context, orgId)));

async function everyMinute(context: Context): Promise<void> {
  await reviewAllRooms(context);
  await forgetExpiredCodes(context);
  await forgetExpiredSignIns(context);
}

/** With `overlaps`, a run starts on time although a slow room keeps the last one open. */
export const JOBS = {
  savePresence: {
    cron: '*/5 * * * * *',
    overlaps: false,
    run: ({ presence }) => presence.flush(),
  },
  everyMinute: { cron: '0 * * * * *', overlaps: false, run: inOneProcess(everyMinute) },
  importCalendars: {
    cron: '30 */2 * * * *',
    overlaps: false,
    run: inOneProcess(perOrganisation(importAllRooms)),
  },
  checkCalendars: {
    cron: `*/${WATCH_TICK_SECONDS} * * * * *`,
    overlaps: true,
    run: inOneProcess(perOrganisation(checkForChanges)),
  },
  retryWrites: {
    cron: '*/3 * * * * *',
    overlaps: true,
    run: inOneProcess(perOrganisation(writeBackAllRooms)),
  },
} satisfies Record<string, { cron: string; overlaps: boolean; run: Job }>;

/** Runs every job now, to catch up after a stop, and then on time. Returns the way to stop them. */
export function startJobs(context: Context): () => Promise<void> {
  const tasks = Object.values(JOBS).map((job) => {
    let running = 0;
    const tick = () => {
      if (running > 0 && !job.overlaps) return;
      running++;
      void context.background.run(() => job.run(context)).then(() => running--);
    };
    tick();
    // In UTC no hour is skipped or repeated.
    const task = cron.schedule(job.cron, tick, { timezone: 'UTC', suppressMissedWarning: true });
    // A busy moment may delay a run, but must not skip it.
    task.on('execution:missed', tick);
    return task;
  });
  return async () => void (await Promise.all(tasks.map((task) => task.destroy())));
}
