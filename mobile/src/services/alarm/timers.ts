import { deviceClock } from '../door/device-clock';

/** The in-app half of a scheduler: one timer for each booking. */
export function createTimers(onDue: () => void) {
  const timers = new Map<string, () => void>();

  function cancel(bookingId: string) {
    timers.get(bookingId)?.();
    timers.delete(bookingId);
  }

  return {
    cancel,
    cancelAll: () => [...timers.keys()].forEach(cancel),
    schedule(bookingId: string, at: number) {
      cancel(bookingId);
      timers.set(bookingId, deviceClock.after(at - deviceClock.now(), onDue));
    },
  };
}
