import { startRecordsGroupware } from './groupware/records';
import { startStandIn } from './stand-in';

/** 'HH:MM' or 'HH:MM:SS', in UTC, on the stand-in's usual day. */
export const at = (time: string, date = '2027-03-04') => `${date}T${time.padEnd(8, ':00')}.000Z`;

/** The stand-in with the room Birch, whose calendar is the `records` stand-in. */
export async function startSite({ room: fields = {}, ...options } = {}) {
  const groupware = await startRecordsGroupware();
  const server = await startStandIn(options);
  await server.admin.ok.put('/calendar', { provider: 'records', url: groupware.url });
  const room = await server.addRoom({ calendarResourceId: 'birch', ...fields });
  await server.settle();

  const sync = () => server.admin.ok.post('/calendar/sync');
  const stored = (table) => server.internals().context.db.selectFrom(table).selectAll();
  return {
    ...server,
    groupware,
    room,
    sync,
    /** Puts a meeting in the calendar, or edits one, and imports it. Gives its record. */
    async book(start: string, end: string, record = {}) {
      const booked = groupware.put({ start: at(start), end: at(end), ...record });
      await sync();
      return booked;
    },
    storedBookings: () => stored('bookings').orderBy('start').orderBy('updatedAt').execute(),
    storedEvents: () => stored('room_events').orderBy('seq').execute(),
    async stop() {
      await server.stop();
      await groupware.close();
    },
  };
}
