import { newRoom, room as savedRoom, type NewRoom, type Room } from '@doorplate/core';
import { z } from 'zod';
import { typedNumber } from '../forms/typed-number';

export const roomValues = (room?: Room) => ({
  name: room?.name ?? '',
  capacity: String(room?.capacity ?? ''),
  calendarResourceId: room?.calendarResourceId ?? '',
  calendarSignIn: { username: room?.calendarUsername ?? '', password: '' },
  graceMin: String(room?.graceMin ?? ''),
  alarmLeadMin: String(room?.alarmLeadMin ?? ''),
  alarmVolume: room?.alarmVolume ?? 'normal',
  active: room?.active ?? true,
});
export type RoomValues = ReturnType<typeof roomValues>;

/** The saved sign-in stays if it was not touched, and goes if its user name was emptied. */
function signInChange({ calendarSignIn: typed, calendarResourceId }: RoomValues, room?: Room) {
  if (typed.password !== '') return typed;
  if (typed.username.trim() === '') return room?.calendarUsername ? null : undefined;
  // A saved password never follows an edited address, so it is asked for again.
  const untouched =
    typed.username === room?.calendarUsername && calendarResourceId === room.calendarResourceId;
  return untouched ? undefined : typed;
}

export const roomSchema = (room?: Room): z.ZodType<NewRoom> =>
  z.preprocess(
    (values: RoomValues) => ({ ...values, calendarSignIn: signInChange(values, room) }),
    newRoom.extend({
      capacity: typedNumber(savedRoom.shape.capacity),
      graceMin: typedNumber(savedRoom.shape.graceMin),
      alarmLeadMin: typedNumber(savedRoom.shape.alarmLeadMin),
    }),
  );
