import { randomUUID } from 'node:crypto';
import {
  DAY,
  doorEvent,
  isRefusal,
  judgeAction,
  MINUTE,
  REFUSALS,
  snapshot,
} from '@doorplate/core';
import { hashSync } from 'bcryptjs';
import { z } from 'zod';
import { NoAnswer, ServerRefusal } from '@/services/http';

// Just enough of a server for the native screens. The engine meets the real one in e2e/.

export const PIN = '246810';
const kioskPinHash = hashSync(PIN, 4);
const refusal = (status, code) =>
  new ServerRefusal(status, { code, message: REFUSALS[code] ?? '' });

const freshState = () => ({
  down: false,
  paired: true,
  version: 1,
  codes: 0,
  codeExpiresAt: 0,
  calendarSyncedAt: null,
  refuseWith: undefined,
  events: [],
  freeRooms: [],
  bookings: [],
  room: { id: randomUUID(), name: 'Birch', capacity: 8, active: true, alarmVolume: 'normal' },
  settings: {
    timezone: 'Europe/Berlin',
    clockHours: 24,
    workStart: '09:00',
    workEnd: '17:00',
    graceMin: 10,
    alarmLeadMin: 5,
    kioskPinHash,
  },
});

export const server = freshState();
export const resetServer = () => Object.assign(server, freshState());

const waitingPolls = new Set<() => void>();

export function changeServer(change = () => {}) {
  change();
  server.version++;
  waitingPolls.forEach((end) => end());
}

export function addBooking(start, end, fields = {}) {
  const booking = {
    ...{ id: randomUUID(), source: 'calendar', title: 'Sprint review', organiserName: 'A. Lind' },
    ...{ start, end, allDay: false, isPrivate: false, state: 'scheduled' },
    ...{
      checkedInAt: null,
      checkedOutAt: null,
      checkInDeadline: Math.min(end, start + 10 * MINUTE),
    },
    ...fields,
  };
  changeServer(() => server.bookings.push(booking));
  return booking;
}

const currentSnapshot = () =>
  z.encode(snapshot, {
    ...server,
    serverTime: Date.now(),
    validUntil: (Math.floor(Date.now() / DAY) + 4) * DAY,
  });

function waitForChange({ query, signal }) {
  return new Promise<void>((resolve) => {
    const timer = setTimeout(end, query.wait * 1000);
    function end() {
      clearTimeout(timer);
      waitingPolls.delete(end);
      resolve();
    }
    waitingPolls.add(end);
    signal.addEventListener('abort', end);
  });
}

function takeEvent(event) {
  if (server.refuseWith) throw refusal(409, server.refuseWith);
  if (event.type === 'instant_book') {
    const title = event.title || 'Instant meeting';
    addBooking(event.at, event.end, { title, state: 'checked_in', checkedInAt: event.at });
  } else {
    const booking = server.bookings.find(({ id }) => id === event.bookingId);
    const verdict = judgeAction(event, booking, server.bookings, server.settings.graceMin);
    if (isRefusal(verdict)) throw refusal(422, verdict.refused);
    changeServer(() => Object.assign(booking, verdict));
  }
  server.events.push(event);
}

const ROUTES = {
  '/devices/pair-start'() {
    server.codeExpiresAt = Date.now() + 10 * MINUTE;
    const [serverTime, expiresAt] = [new Date(), new Date(server.codeExpiresAt)].map((time) =>
      time.toISOString(),
    );
    return {
      code: ['K7M4QX', 'HHW934'][server.codes++ % 2],
      pollToken: 'token',
      serverTime,
      expiresAt,
    };
  },
  '/devices/pair-status'() {
    if (server.paired) return { status: 'paired', deviceSecret: randomUUID() };
    return { status: Date.now() < server.codeExpiresAt ? 'waiting' : 'expired' };
  },
  '/kiosk/bookings': currentSnapshot,
  '/kiosk/sync': currentSnapshot,
  '/kiosk/free-rooms': () => ({ rooms: server.freeRooms }),
  '/kiosk/events'({ body }) {
    takeEvent(doorEvent.parse(body));
    return currentSnapshot();
  },
  '/kiosk/unpair'() {
    server.paired = false;
    return { ok: true };
  },
};

export const http = {
  async json(path, schema, call) {
    const isHeld = call.query?.since === server.version && call.query.wait > 0;
    if (!server.down && isHeld) await waitForChange(call);
    if (server.down || call.signal?.aborted) throw new NoAnswer();
    if (path.startsWith('/kiosk') && !server.paired) throw refusal(401, 'device_unknown');
    return schema.parse(ROUTES[path](call));
  },
};
