export const REFUSALS = {
  overlap: 'Room was just booked elsewhere',
  next_meeting_soon: 'Next meeting soon',
  room_inactive: 'This room is out of service',
  booking_unknown: 'That meeting is no longer booked in this room',
  booking_cancelled: 'That meeting was cancelled',
  check_in_not_open: 'Check-in opens 10 minutes before the start',
  check_in_closed: 'The time to check in has passed',
  not_in_use: 'That meeting is not in progress',
  would_shorten: 'The meeting already ends later than that',
  extension_too_long: 'A meeting can be extended by 30 minutes at a time',
  bad_length: 'The end must be after the start, and at most 60 minutes after it',
  too_old: 'That took too long to reach the server. Try again',
  id_taken: 'That id belongs to another event. Send a new id',
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export interface Refusal {
  refused: RefusalCode;
  /** For the person at the door. */
  message: string;
}

export const refuse = (code: RefusalCode, message: string = REFUSALS[code]): Refusal => ({
  refused: code,
  message,
});
export const isRefusal = (verdict: object): verdict is Refusal => 'refused' in verdict;
