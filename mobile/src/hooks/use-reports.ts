import { MINUTE, SECOND } from '@doorplate/core';
import {
  bookingStory,
  filterChoices,
  logPage,
  usageReport,
  type LogFilter,
  type RangeFilter,
} from '@doorplate/core/usage';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { adminHttp } from '@/services/admin-http';
import { LONG_TIMEOUT_MS } from '@/services/query-client';
import { saveCsv } from '@/services/save-csv';

/** Today is the server's, whatever the clock of this device says. */
export const useFilterChoices = () =>
  useQuery({
    queryKey: ['report-choices'],
    queryFn: () => adminHttp.json('/reports/choices', filterChoices),
    enabled: useIsFocused(),
    refetchInterval: MINUTE,
  });

export const useUsageReport = (query: RangeFilter) =>
  useQuery({
    queryKey: ['report', query],
    // After a change of zone or working hours, the reply waits for the days to be added up again.
    queryFn: ({ signal }) =>
      adminHttp.json('/reports', usageReport, { query, signal, timeoutMs: LONG_TIMEOUT_MS }),
    enabled: useIsFocused(),
    refetchInterval: MINUTE,
    placeholderData: keepPreviousData,
  });

// A refresh asks for every loaded page again, so it stops once the reader has scrolled on.
const isScrolledOn = (data?: { pages: unknown[] }) => (data?.pages.length ?? 0) > 1;

export const useLog = (filter: LogFilter, limit?: number) =>
  useInfiniteQuery({
    queryKey: ['log', filter, limit],
    queryFn: ({ pageParam: cursor, signal }) =>
      adminHttp.json('/room-events', logPage, { query: { ...filter, limit, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: useIsFocused(),
    gcTime: 0,
    staleTime: ({ state }) => (isScrolledOn(state.data) ? Infinity : 0),
    refetchInterval: ({ state }) => !isScrolledOn(state.data) && 15 * SECOND,
  });

export const useBookingStory = (bookingId: string) =>
  useQuery({
    queryKey: ['booking', bookingId],
    queryFn: () => adminHttp.json(`/bookings/${bookingId}`, bookingStory),
  });

export const useCsvExport = () => useMutation({ mutationFn: saveCsv });
