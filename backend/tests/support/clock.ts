type Time = number | string;

const toInstant = (time: Time) => (typeof time === 'string' ? Date.parse(time) : time);

/** Stands still between settings, unless it is `running`. */
export function settableClock(start: Time, { running = false, onSet = () => {} } = {}) {
  const elapsed = () => (running ? Math.round(performance.now()) : 0);
  let base = toInstant(start) - elapsed();
  const clock = {
    now: () => base + elapsed(),
    set(time: Time) {
      base = toInstant(time) - elapsed();
      onSet();
    },
    advance: (ms: number) => clock.set(clock.now() + ms),
  };
  return clock;
}
