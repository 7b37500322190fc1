import { randomUUID } from 'node:crypto';
import { createDoor } from '@/services/door/engine';
import { NoAnswer, ServerRefusal } from '@/services/http';
import { apiClient } from '../../backend/tests/support/api-client';

/** 'silent' swallows requests. 'portal' answers them all with a 401 of its own. */
type Network = 'up' | 'down' | 'silent' | 'lost_replies' | 'portal';

/** The app's real engine on a simulated tablet, whose disk outlasts its restarts. */
export function mountTablet(world, { disk = new Map(), clockError = 0 } = {}) {
  async function exchange(path: string, { method = 'GET', token, body, query }) {
    if (tablet.network === 'down') throw new NoAnswer();
    if (tablet.network === 'portal') throw new ServerRefusal(401, { code: 'login', message: '' });
    if (path === tablet.failingPath) throw new ServerRefusal(500, { code: 'fault', message: '' });
    const url = query ? `${path}?${new URLSearchParams(query)}` : path;
    const reply = await apiClient(world.send, token).send(method, url, body);
    if (path === '/kiosk/events') await tablet.onAnswer(body, reply);
    if (tablet.network !== 'up') throw new NoAnswer();
    if (reply.status !== 200) throw new ServerRefusal(reply.status, reply.body);
    return reply.body;
  }

  const json = (path, schema, call) =>
    new Promise((resolve, reject) => {
      const giveUp = () => reject(new NoAnswer());
      if (call.signal?.aborted) return giveUp();
      call.signal?.addEventListener('abort', giveUp);
      if (tablet.network === 'silent') return world.after(call.timeoutMs, giveUp);
      exchange(path, call).then(resolve, reject);
    }).then((body) => schema.parse(body));

  const ports = {
    storage: {
      getAllKeys: async () => [...disk.keys()],
      getItem: async (key) => disk.get(key) ?? null,
      setItem: async (key, value) => void disk.set(key, value),
      removeItem: async (key) => void disk.delete(key),
    },
    secret: {
      read: async () => disk.get('secret') ?? null,
      write: async (secret) => void disk.set('secret', secret),
      clear: async () => void disk.delete('secret'),
    },
    http: { json },
    clock: { now: () => world.site.clock.now() + tablet.clockError, after: world.after },
    afterPaint: (run) => run(),
    createAlarm: () => ({
      schedule() {},
      cancel() {},
      cancelAll() {},
      canSound: () => true,
      ring: () => tablet.rings.push(world.site.clock.now()),
    }),
    newId: () => tablet.ids[tablet.ids.push(randomUUID()) - 1],
    report: (error) => tablet.faults.push(error),
    appVersion: 'simulated',
  };

  const tablet = {
    disk,
    clockError,
    network: 'up' as Network,
    failingPath: undefined,
    door: undefined,
    /** The ids that it has given to events. */
    ids: [],
    rings: [],
    faults: [],
    /** Sees each of the server's answers to an event, also one that is then lost. */
    onAnswer: async (_event, _reply) => {},

    state: () => tablet.door.store.getState(),
    band: () => tablet.state().view.band,
    taps: () => tablet.door.room().taps,

    async checkIn() {
      const done = await tablet.taps().checkIn(tablet.band().openForCheckIn[0].id);
      await world.settle();
      return done;
    },

    async switchOn() {
      tablet.door = createDoor(ports);
      tablet.door.store.setState({ drawn: true });
      tablet.door.start();
      await world.pass(1000);
    },

    switchOff() {
      tablet.door?.stop();
      tablet.door = undefined;
    },

    async restart() {
      tablet.switchOff();
      await tablet.switchOn();
    },
  };
  return tablet;
}
