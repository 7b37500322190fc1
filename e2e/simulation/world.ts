import { setImmediate } from 'node:timers/promises';
import { at, startSite } from '../../backend/tests/support/site';
import { mountTablet } from './tablet';

const MINUTE = 60_000;
const NEVER = 2 ** 30;

/** The real server and real door engines, on one clock that moves only when told to. */
export async function startWorld(options = {}) {
  const site = await startSite(options);
  const timers = new Set<{ due: number; run: () => void }>();
  const tablets = [];
  let inFlight = 0;
  let waiting = 0;

  // A waiting poll then ends only at a change, or when the clock moves.
  function countWaitingPolls() {
    const { watchers } = site.internals().context;
    const wait = watchers.wait.bind(watchers);
    watchers.wait = (roomId, mark) => {
      waiting++;
      return wait(roomId, mark, NEVER).finally(() => waiting--);
    };
  }
  countWaitingPolls();

  /** Resolves once nothing more will happen until time passes. */
  async function settle() {
    for (let calm = 0; calm < 3; calm = inFlight === waiting ? calm + 1 : 0) {
      await setImmediate();
      await site.settle();
    }
  }

  /** Time passes in steps of up to a minute, and each timer that falls due in a step fires once. */
  async function pass(duration: number) {
    await settle();
    for (let left = duration; left > 0; left -= MINUTE) {
      site.clock.advance(Math.min(left, MINUTE));
      await settle();
      for (const timer of [...timers]) {
        if (timer.due <= site.clock.now() && timers.delete(timer)) timer.run();
      }
      await settle();
    }
  }

  const world = {
    site,
    pass,
    settle,
    passTo: (time: string, date?: string) => pass(Date.parse(at(time, date)) - site.clock.now()),

    after(delay: number, run: () => void) {
      const timer = { due: site.clock.now() + delay, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    async send(request) {
      inFlight++;
      return site.transport(request).finally(() => inFlight--);
    },

    /** A tablet that is paired with Birch and switched on. */
    async addTablet(fittings = {}) {
      const { secret } = await site.pairTablet(site.room.id);
      return world.openTab({ disk: new Map([['secret', secret]]), ...fittings });
    },

    /** Given another tablet's `disk`, it is a second tab of that browser. */
    async openTab(fittings) {
      const tablet = mountTablet(world, fittings);
      tablets.push(tablet);
      await tablet.switchOn();
      return tablet;
    },

    async restartServer() {
      const networks = tablets.map(({ network }) => network);
      for (const tablet of tablets) tablet.network = 'down';
      await site.restart();
      countWaitingPolls();
      tablets.forEach((tablet, index) => (tablet.network = networks[index]));
    },

    async stop() {
      for (const tablet of tablets) tablet.switchOff();
      await site.stop();
    },
    faults: () => [...site.errors, ...tablets.flatMap(({ faults }) => faults)],
  };
  return world;
}
