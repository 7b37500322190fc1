import { organisationSettings, timeZoneList, type SettingsChange } from '@doorplate/core';
import { useQuery } from '@tanstack/react-query';
import { adminHttp } from '@/services/admin-http';
import { LONG_TIMEOUT_MS, thenRefresh } from '@/services/query-client';
import { http } from '@/services/server';

export const useSettings = () =>
  useQuery({
    queryKey: ['settings'],
    queryFn: () => adminHttp.json('/settings', organisationSettings),
  });

// A new zone or new working hours make the server add up the reports again.
export const changeSettings = (body: SettingsChange) =>
  thenRefresh(
    adminHttp.json('/settings', organisationSettings, {
      method: 'PATCH',
      body,
      timeoutMs: LONG_TIMEOUT_MS,
    }),
  );

export const useTimeZones = () =>
  useQuery({
    queryKey: ['timezones'],
    queryFn: () => http.json('/timezones', timeZoneList),
    staleTime: Infinity,
  });
