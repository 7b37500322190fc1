import type { RoomEventType } from '@doorplate/core';
import type { FilterChoices } from '@doorplate/core/usage';
import { useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/components/admin/loaded';
import { Notice } from '@/components/ui/notice';
import { Page, pageColumn } from '@/components/ui/page';
import { useCsvExport, useFilterChoices } from '@/hooks/use-reports';
import { EventTypeChip, PeriodChip, RoomChip } from './filters/filter-chips';
import { rangeOf, type Period } from './filters/periods';
import { Toolbar } from './filters/toolbar';
import { LogView } from './log/log-view';
import { StorySheet } from './log/story-sheet';
import { UsageView } from './usage/usage-view';
import { useLayout } from './use-layout';
import { ViewSwitch, type ReportView } from './view-switch';

function Reports({ today, rooms }: FilterChoices) {
  const [view, setView] = useState<ReportView>('usage');
  const [period, setPeriod] = useState<Period>('Last 30 days');
  const [roomId, setRoomId] = useState<string>();
  const [type, setType] = useState<RoomEventType>();
  const [bookingId, setBookingId] = useState<string>();
  const { isWide } = useLayout();
  const csv = useCsvExport();
  const filter = { ...rangeOf(period, today), roomId };

  function exportCsv(path: string, name: string, query: { by?: string; type?: string }) {
    const fileName = `${name}-${filter.from}-to-${filter.to}.csv`;
    if (!csv.isPending) csv.mutate({ path, fileName, query: { ...filter, ...query } });
  }
  const exportUsage = (by: 'room' | 'day') => exportCsv('/reports.csv', `usage-by-${by}`, { by });
  const exportLog = () => exportCsv('/room-events.csv', 'entry-and-exit-log', { type });

  const exportView = () => (view === 'log' ? exportLog() : exportUsage('room'));

  const toolbar = (
    <Toolbar
      isExporting={csv.isPending}
      onExport={exportView}
      onBack={roomId ? () => setRoomId(undefined) : undefined}
    >
      <RoomChip value={roomId} rooms={rooms} onChange={setRoomId} />
      <PeriodChip value={period} today={today} onChange={setPeriod} />
      {view === 'log' && <EventTypeChip value={type} onChange={setType} />}
    </Toolbar>
  );
  const actions = (
    <>
      {isWide && <View className="pr-4">{toolbar}</View>}
      <ViewSwitch view={view} onChange={setView} />
    </>
  );

  return (
    <Page title="Reports" actions={actions} scrolls={false}>
      {!isWide && (
        <View className="pb-3" style={pageColumn()}>
          {toolbar}
        </View>
      )}
      {csv.error && (
        <View className="pb-3" style={pageColumn()}>
          <Notice>{`The file was not saved. ${csv.error.message}`}</Notice>
        </View>
      )}
      {view === 'log' ? (
        <LogView filter={{ ...filter, type }} today={today} onOpenBooking={setBookingId} />
      ) : (
        <UsageView
          // Another room starts at the top, and never shows the last one's figures.
          key={roomId}
          filter={filter}
          onOpenRoom={setRoomId}
          onOpenBooking={setBookingId}
          onOpenLog={() => setView('log')}
          onExportDays={() => exportUsage('day')}
        />
      )}
      {bookingId && <StorySheet bookingId={bookingId} onClose={() => setBookingId(undefined)} />}
    </Page>
  );
}

export function ReportsScreen() {
  const query = useFilterChoices();
  const content = (
    <Loaded query={query} what="the reports">
      {(choices) => <Reports {...choices} />}
    </Loaded>
  );
  return query.data ? content : <Page title="Reports">{content}</Page>;
}
