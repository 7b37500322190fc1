import { formatDate, localDate } from '@doorplate/core';
import type { LogFilter, LoggedEvent, LogPage } from '@doorplate/core/usage';
import { useMemo } from 'react';
import { SectionList, View } from 'react-native';
import { Loaded } from '@/components/admin/loaded';
import { useOrganisation } from '@/components/admin/organisation';
import { Notice } from '@/components/ui/notice';
import { pageColumn } from '@/components/ui/page';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useLog } from '@/hooks/use-reports';
import { NoActivity } from '../no-activity';
import { useLayout } from '../use-layout';
import { ColumnHeadings, EventRow } from './event-row';

function byDay(pages: LogPage[], zone: string) {
  const days: { key: string; data: LoggedEvent[] }[] = [];
  for (const event of pages.flatMap(({ events }) => events)) {
    const date = localDate(event.at, zone);
    const latest = days.at(-1);
    if (latest?.key === date) latest.data.push(event);
    else days.push({ key: date, data: [event] });
  }
  return days;
}

interface Props {
  filter: LogFilter;
  today: string;
  onOpenBooking: (bookingId: string) => void;
}

export function LogView({ filter, today, onOpenBooking }: Props) {
  const clock = useOrganisation();
  const { isWide } = useLayout();
  const log = useLog(filter);
  const days = useMemo(() => byDay(log.data?.pages ?? [], clock.timezone), [log.data, clock]);
  const readOn = () => log.fetchNextPage({ cancelRefetch: false });
  const headingOf = (date: string) => (
    <Text role="heading" aria-level={2} variant="label">
      {`${date === today ? 'Today, ' : ''}${formatDate(date, 'dddd D MMMM YYYY')}`}
    </Text>
  );

  const footer = log.isFetchNextPageError ? (
    <ErrorState title="Could not load older events" error={log.error} onRetry={readOn} />
  ) : log.hasNextPage ? (
    <LoadingState label="Loading older events" />
  ) : (
    <Text variant="caption" tone="quiet" className="pb-6 pt-2 text-center">
      Nothing earlier in this period. Times are in {clock.timezone.replaceAll('_', ' ')}.
    </Text>
  );
  const list = (
    <SectionList
      sections={days}
      stickySectionHeadersEnabled
      contentContainerStyle={pageColumn()}
      initialNumToRender={20}
      windowSize={7}
      onEndReachedThreshold={3}
      onEndReached={() => log.hasNextPage && !log.isFetchNextPageError && readOn()}
      ListHeaderComponent={
        <Notice mood="warn">{log.isRefetchError ? log.error.message : null}</Notice>
      }
      ListFooterComponent={footer}
      renderSectionFooter={() => <View className="h-3" />}
      renderSectionHeader={({ section }) => (
        <View className="bg-page px-[17px] py-2">
          {isWide ? (
            <ColumnHeadings clock={clock}>{headingOf(section.key)}</ColumnHeadings>
          ) : (
            headingOf(section.key)
          )}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          className={`border-x border-b border-line bg-card ${index === 0 ? 'rounded-t-card border-t' : ''} ${index === section.data.length - 1 ? 'rounded-b-card' : ''}`}
        >
          <EventRow event={item} clock={clock} inColumns={isWide} onOpen={onOpenBooking} />
        </View>
      )}
    />
  );
  return (
    <Loaded query={log} what="the log">
      {() => (days.length > 0 ? list : <NoActivity />)}
    </Loaded>
  );
}
