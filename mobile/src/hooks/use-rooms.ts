import { device, doneReply, liveRoomList, room, SECOND, type NewRoom } from '@doorplate/core';
import { useQuery } from '@tanstack/react-query';
import { adminHttp } from '@/services/admin-http';
import { LONG_TIMEOUT_MS, thenRefresh } from '@/services/query-client';

/** A longer list is asked for less often, and one that never loaded waits for Try again. */
export const liveInterval = (rows?: number) =>
  rows !== undefined && Math.max(5 * SECOND, rows * 10);

export const useRooms = ({ live = false } = {}) =>
  useQuery({
    queryKey: ['rooms'],
    queryFn: () => adminHttp.json('/rooms', liveRoomList),
    refetchInterval: ({ state }) => live && liveInterval(state.data?.rooms.length),
  });

export const saveRoom = (id: string | undefined, body: NewRoom) =>
  thenRefresh(
    adminHttp.json(id ? `/rooms/${id}` : '/rooms', room, {
      method: id ? 'PATCH' : 'POST',
      body,
      timeoutMs: LONG_TIMEOUT_MS,
    }),
  );

export const deleteRoom = (id: string) =>
  thenRefresh(adminHttp.json(`/rooms/${id}`, doneReply, { method: 'DELETE' }));

export const pairTablet = (roomId: string, body: { code: string }) =>
  thenRefresh(adminHttp.json(`/rooms/${roomId}/pair`, device, { method: 'POST', body }));
