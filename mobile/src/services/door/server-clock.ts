import type { DeviceClock } from './ports';

const NOISE = 250;

/** The server's time, as the tablet's own clock plus an offset that each reply checks. */
export class ServerClock {
  constructor(
    private readonly device: DeviceClock,
    public offset = 0,
  ) {}

  now(): number {
    return this.device.now() + this.offset;
  }

  /**
   * Takes the time from a reply that may have spent up to `travel` on its way. A slow reply is
   * no reason to set the clock back. Returns how far the clock moved.
   */
  observe(serverTime: number, travel: number): number {
    const ahead = this.now() - serverTime;
    if (ahead >= 0 && ahead <= Math.max(travel, NOISE)) return 0;
    this.offset -= ahead;
    return -ahead;
  }
}
