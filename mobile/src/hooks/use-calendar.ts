import {
  calendarStatus,
  DAY,
  groupwareRoomList,
  MINUTE,
  previewQuery,
  previewReply,
  type CalendarLink,
} from '@doorplate/core';
import { useQuery } from '@tanstack/react-query';
import { adminHttp } from '@/services/admin-http';
import type { Call } from '@/services/http';
import { LONG_TIMEOUT_MS, thenRefresh } from '@/services/query-client';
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

export function previewWeek(resourceId: string) {
  const from = Date.now();
  const query = previewQuery.encode({ resourceId, from, to: from + 7 * DAY });
  return adminHttp.json('/calendar/preview', previewReply, { query, timeoutMs });
}
