import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, inject, onTestFinished } from 'vitest';
import { createDatabase } from './postgres';
import { startSite } from './site';
import { startBareStandIn, startStandIn } from './stand-in';

// Servers that last for one vitest test. They use PostgreSQL in the `services` project.

export function temporaryFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'doorplate-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** `lasting` is for a test that restarts the server. */
export async function testDatabase({ lasting = false } = {}) {
  const postgresUrl = inject('postgresUrl');
  if (postgresUrl) return { engine: 'postgres', url: await createDatabase(postgresUrl) };
  return {
    engine: 'sqlite',
    file: lasting ? path.join(temporaryFolder(), 'test.sqlite') : ':memory:',
  };
}

const forThisTest =
  <Server extends { stop; errors }>(start: (options) => Promise<Server>) =>
  async ({ lasting = false, ...options } = {}) => {
    const server = await start({ database: await testDatabase({ lasting }), ...options });
    onTestFinished(async () => {
      await server.stop();
      expect(server.errors, "the server's log").toEqual([]);
    });
    return server;
  };

export const bareServer = forThisTest(startBareStandIn);
export const emptyOrganisation = forThisTest(startStandIn);
export const siteWithBirch = forThisTest(startSite);

/** Birch, with a tablet that has seen its meeting from 10:00 to 11:00. It is 09:00. */
export async function bookedBirch(options = {}) {
  const site = await siteWithBirch(options);
  const record = await site.book('10:00', '11:00');
  const tablet = await site.pairTablet(site.room.id);
  const [{ id: bookingId }] = (await tablet.poll()).bookings;
  return { ...site, record, tablet, bookingId };
}
