import type { DeviceClock } from './ports';

export const deviceClock: DeviceClock = {
  now: () => Date.now(),
  after(delay, run) {
    const timer = setTimeout(run, delay);
    return () => clearTimeout(timer);
  },
};
