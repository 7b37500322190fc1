import {
  addedRooms,
  calendarStatus,
  DAY,
  groupwareRoomList,
  MINUTE,
  previewReply,
  previewRequest,
  type CalendarLink,
  type PreviewRequest,
} from '@doorplate/core';
import { useQuery } from '@tanstack/react-query';
import { adminHttp } from '@/services/admin-http';
import type { Call } from '@/services/http';
import { LONG_TIMEOUT_MS, refreshLists, thenRefresh } from '@/services/query-client';
import { liveInterval } from './use-rooms';

const timeoutMs = LONG_TIMEOUT_MS;

export const useCalendar = ({ live = false } = {}) =>
  useQuery({
    queryKey: ['calendar'],
    queryFn: () => adminHttp.json('/calendar', calendarStatus),
    refetchInterval: ({ state }) => live && liveInterval(state.data?.rooms.length),
  });

export const useGroupwareRooms = () =>
  useQuery({
    queryKey: ['groupware-rooms'],
    queryFn: () => adminHttp.json('/calendar/resources', groupwareRoomList, { timeoutMs }),
    staleTime: MINUTE,
  });

const change = (path: string, call: Call) =>
  thenRefresh(adminHttp.json(path, calendarStatus, { ...call, timeoutMs }));

export const linkCalendar = (body: CalendarLink) => change('/calendar', { method: 'PUT', body });
export const unlinkCalendar = () => change('/calendar', { method: 'DELETE' });
export const syncCalendar = () => change('/calendar/sync', { method: 'POST' });

/** Waits for the new rooms' first import, until which they would show as unavailable. */
export async function addGroupwareRooms() {
  const added = await adminHttp.json('/calendar/rooms', addedRooms, { method: 'POST', timeoutMs });
  // The rooms are there even if this fails, and the server goes on importing them.
  if (added.rooms.length > 0) await syncCalendar().catch(refreshLists);
  return added;
}

export function previewWeek(calendar: Omit<PreviewRequest, 'from' | 'to'>) {
  const from = Date.now();
  const body = previewRequest.encode({ ...calendar, from, to: from + 7 * DAY });
  return adminHttp.json('/calendar/preview', previewReply, { method: 'POST', body, timeoutMs });
}
