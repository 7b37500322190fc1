import type { Component } from './document';
import { lineOf, linesOf, parameterOf, rawValue } from './properties';

/** What is known of the room, by which to find it among an event's attendees. */
export interface RoomIdentity {
  /** E-mail addresses that are surely the room's. */
  addresses: string[];
  /** The calendar's own names. */
  names: string[];
  /** Words that may be the room's name or someone else's, such as the parts of its URL. */
  hints: string[];
}

const plain = (name: string) => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
const addressOn = (line: string) =>
  rawValue(line)
    .replace(/^mailto:/i, '')
    .trim()
    .toLowerCase();
const kindOf = (line: string) => parameterOf(line, 'CUTYPE').toUpperCase();

function isCalled(line: string, names: string[]): boolean {
  const address = addressOn(line);
  const own = [address, address.split('@')[0] ?? '', parameterOf(line, 'CN')].map(plain);
  return names.map(plain).some((name) => name !== '' && own.includes(name));
}

/** The room's own ATTENDEE line. Another room's or a person's answer says nothing about it. */
export function roomAttendee(event: Component, room: RoomIdentity): string | undefined {
  const organiser = addressOn(lineOf(event, 'ORGANIZER') ?? '');
  const guests = linesOf(event, 'ATTENDEE').filter((line) => addressOn(line) !== organiser);
  const resources = guests.filter((line) => /CUTYPE="?(ROOM|RESOURCE)/i.test(line));
  const rooms = resources.filter((line) => kindOf(line) === 'ROOM');
  return (
    guests.find((line) => room.addresses.includes(addressOn(line))) ??
    resources.find((line) => isCalled(line, room.names)) ??
    resources.find((line) => isCalled(line, room.hints)) ??
    guests.find((line) => isCalled(line, room.names)) ??
    (rooms.length === 1 && room.addresses.length === 0 ? rooms[0] : undefined)
  );
}
