import { bookedBirch } from './for-this-test';
import { at } from './site';

/** `bookedBirch`, with short ways to let the organiser and the tablets act at given times. */
export async function contestedBirch() {
  const site = await bookedBirch();
  const { clock, tablet, record, bookingId } = site;
  return {
    ...site,
    editAt(time, start, end) {
      clock.set(at(time));
      return site.book(start, end, { externalId: record.externalId, status: 'confirmed' });
    },
    async sendAt(time, type, { by = tablet, tapped = time, ...fields } = {}) {
      clock.set(at(time));
      const { status } = await by.act(type, { bookingId, at: at(tapped), ...fields });
      await site.settle();
      return status;
    },
    async liveAt(time) {
      clock.set(at(time));
      await tablet.poll();
      await site.sync();
      const { bookings } = await tablet.poll();
      return bookings.filter(({ state }) => state === 'scheduled' || state === 'checked_in');
    },
  };
}
