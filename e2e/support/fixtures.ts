import { test as base, expect } from '@playwright/test';
import { startSite } from '../../backend/tests/support/site';
import { startBareStandIn } from '../../backend/tests/support/stand-in';

export { expect };
export { at } from '../../backend/tests/support/site';

async function whileRunning(server, use) {
  await use(server);
  await server.stop();
  expect(server.errors, "the server's log").toEqual([]);
}

export const test = base.extend({
  /** Set with `test.use({ serverOptions: { now, timezone, room } })`. */
  serverOptions: [{}, { option: true }],

  /** The real server with the room Birch and its calendar. Its clock runs from 09:00 UTC. */
  site: async ({ serverOptions }, use) =>
    whileRunning(await startSite({ running: true, ...serverOptions }), use),

  /** The real server before first-run set-up. */
  bareServer: async ({ serverOptions }, use) =>
    whileRunning(await startBareStandIn({ running: true, ...serverOptions }), use),

  /** Every test fails if a page throws, or asks anything of another host. */
  context: async ({ context }, use) => {
    const faults = [];
    context.on('weberror', (error) => faults.push(error.error().message));
    await context.route(
      ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
      (route) => {
        faults.push(`Asked another host for ${route.request().url()}`);
        return route.abort();
      },
    );
    await use(context);
    expect(faults).toEqual([]);
  },
});
