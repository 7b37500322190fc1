import { onTestFinished } from 'vitest';
import { emptyOrganisation } from '../support/for-this-test';
import { at } from '../support/site';

export const slot = (start: string, end: string, date?: string) => ({
  start: Date.parse(at(start, date)),
  end: Date.parse(at(end, date)),
});

/** The whole server with the room Birch on this groupware. The tablet is paired on first use. */
export async function linkedRoom(startGroupware, options = {}) {
  const groupware = await startGroupware();
  onTestFinished(() => groupware.close());
  const site = await emptyOrganisation({ cloud: groupware.options.cloud, ...options });
  const resourceId = await groupware.addRoom('Birch');
  await site.admin.ok.put('/calendar', groupware.link);
  const room = await site.addRoom({ calendarResourceId: resourceId });
  await site.settle();

  let paired;
  const tablet = () => (paired ??= site.pairTablet(room.id));
  const sync = () => site.admin.ok.post('/calendar/sync');
  const snapshot = async () => (await tablet()).poll();
  return {
    ...site,
    groupware,
    resourceId,
    sync,
    snapshot,
    holds: () => groupware.holds(resourceId),
    async book(...plans) {
      const ids = [];
      for (const plan of plans) ids.push(await groupware.addMeeting(resourceId, plan));
      await sync();
      return ids;
    },
    /** Moves the clock, lets the tablet ask, and gives its bookings once any writes are done. */
    async doorAt(time: string, date?: string) {
      site.clock.set(at(time, date));
      await snapshot();
      await sync();
      return (await snapshot()).bookings;
    },
    async act(time: string, type: string, fields = {}) {
      site.clock.set(at(time));
      const reply = await (await tablet()).act(type, fields);
      await sync();
      return reply;
    },
  };
}
