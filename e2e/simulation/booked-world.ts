import { onTestFinished } from 'vitest';
import { startWorld } from './world';

/** For one test: Birch is booked from 10:00 to 11:00, its tablet is on, and it is 09:45. */
export async function bookedWorld(fittings = {}) {
  const world = await startWorld({ now: '2027-03-04T09:45:00Z' });
  onTestFinished(world.stop);
  const { site } = world;
  const record = await site.book('10:00', '11:00');
  return {
    ...world,
    record,
    tablet: await world.addTablet(fittings),
    logged: async () => (await site.storedEvents()).map(({ type }) => type),
  };
}
