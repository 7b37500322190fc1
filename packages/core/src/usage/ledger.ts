import { SECOND } from '../time';
import { figuresOf, ratioOf, type DayUsage, type HourUsage, type UsageFigures } from './report';
import {
  hourOfWeek,
  HOURS_IN_WEEK,
  TALLY_FIELDS,
  tallyFrom,
  unpack,
  type PackedDays,
} from './tally';
import type { DayRun, LocalDay, WorkingTime } from './working-time';

const WIDTH = TALLY_FIELDS.length;

const workingSeconds = ({ work }: LocalDay) => (work.end - work.start) / SECOND;

/** Adds rooms' days up by room, by day and by hour of the week. Ratios are taken last. */
export class UsageLedger {
  readonly #days: { day: LocalDay; sums: Float64Array; openRooms: number }[] = [];
  readonly #rooms = new Map<string, { sums: Float64Array; working: number }>();
  readonly #hours = new Float64Array(HOURS_IN_WEEK);

  constructor(
    readonly run: DayRun,
    time: WorkingTime,
  ) {
    for (let number = run.first; number <= run.last; number++) {
      this.#days.push({ day: time.day(number), sums: new Float64Array(WIDTH), openRooms: 0 });
    }
  }

  /** `open` is the days on which the room could have been used. */
  addRoom(roomId: string, open: DayRun): void {
    let working = 0;
    for (const each of this.#days) {
      if (each.day.number < open.first || each.day.number > open.last) continue;
      each.openRooms++;
      working += workingSeconds(each.day);
    }
    this.#rooms.set(roomId, { sums: new Float64Array(WIDTH), working });
  }

  /** The room must have been added, and the days must lie in the run. */
  addDays(roomId: string, packed: PackedDays): void {
    const ofRoom = this.#rooms.get(roomId)!.sums;
    const tallies = unpack(packed.tally);
    for (let at = 0; at < tallies.length; at += 1 + WIDTH) {
      const ofDay = this.#days[tallies[at]! - this.run.first]!.sums;
      for (let field = 0; field < WIDTH; field++) {
        const value = tallies[at + 1 + field]!;
        ofRoom[field]! += value;
        ofDay[field]! += value;
      }
    }
    const hours = unpack(packed.hours);
    for (let at = 0; at < hours.length; at += 2) this.#hours[hours[at]!]! += hours[at + 1]!;
  }

  totals(): UsageFigures {
    const total = new Float64Array(WIDTH);
    let working = 0;
    for (const room of this.#rooms.values()) {
      room.sums.forEach((value, field) => (total[field]! += value));
      working += room.working;
    }
    return figuresOf(tallyFrom(total), working);
  }

  room(roomId: string): UsageFigures {
    const { sums, working } = this.#rooms.get(roomId)!;
    return figuresOf(tallyFrom(sums), working);
  }

  days(): DayUsage[] {
    return this.#days.map(({ day, sums, openRooms }) => ({
      date: day.date,
      ...figuresOf(tallyFrom(sums), openRooms * workingSeconds(day)),
    }));
  }

  busyHours(): HourUsage[] {
    return [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) => {
      const roomMinutes = this.#days
        .filter(({ day }) => day.weekday === weekday)
        .reduce((sum, { openRooms }) => sum + 60 * openRooms, 0);
      return Array.from({ length: 24 }, (_, hour) => {
        const usedMinutes = this.#hours[hourOfWeek(weekday, hour)]! / 60;
        const utilisation = ratioOf(usedMinutes, roomMinutes);
        return { weekday, hour, usedMinutes, roomMinutes, utilisation };
      });
    });
  }
}
