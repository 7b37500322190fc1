import { expect } from 'vitest';
import { eventually, statesOn } from '../support/processes';

/** Two meetings from 10:00 to 11:00. People have checked in to one, and nobody to the other. */
export async function startTwoMeetings(site) {
  const attended = await site.addDoor('attended', ['10:00', '11:00']);
  const empty = await site.addDoor('empty', ['10:00', '11:00']);
  expect((await attended.act('check_in', { bookingId: attended.bookingIds[0] })).status).toBe(200);
  const holdsOf = ({ name }) => site.groupware.holds(name);

  /** Neither was released in the grace period, and only the empty one is after it. */
  return async function expectRightRelease() {
    expect([await statesOn(attended), await statesOn(empty)]).toEqual([
      ['checked_in'],
      ['scheduled'],
    ]);
    await site.restart('SIGTERM', '10:30');
    expect([await statesOn(attended), await statesOn(empty)]).toEqual([
      ['checked_in'],
      ['auto_cancelled'],
    ]);
    await eventually(async () => expect(await holdsOf(empty)).toEqual([]));
    expect(await holdsOf(attended)).toHaveLength(1);
  };
}
