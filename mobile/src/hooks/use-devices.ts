import { device, deviceList, doneReply } from '@doorplate/core';
import { useQuery } from '@tanstack/react-query';
import { adminHttp } from '@/services/admin-http';
import { thenRefresh } from '@/services/query-client';
import { liveInterval } from './use-rooms';

export const useDevices = ({ live = false } = {}) =>
  useQuery({
    queryKey: ['devices'],
    queryFn: () => adminHttp.json('/devices', deviceList),
    refetchInterval: ({ state }) => live && liveInterval(state.data?.devices.length),
  });

export const renameDevice = (id: string, body: { label: string }) =>
  thenRefresh(adminHttp.json(`/devices/${id}`, device, { method: 'PATCH', body }));

export const unpairDevice = (id: string) =>
  thenRefresh(adminHttp.json(`/devices/${id}/unpair`, doneReply, { method: 'POST' }));
