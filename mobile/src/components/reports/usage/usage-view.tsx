import { hasActivity, type RangeFilter, type UsageReport } from '@doorplate/core/usage';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Loaded } from '@/components/admin/loaded';
import { IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { pageColumn } from '@/components/ui/page';
import { useUsageReport } from '@/hooks/use-reports';
import { NoActivity } from '../no-activity';
import { BusyHours } from './busy-hours';
import { Caveats } from './caveats';
import { bookedAndUsed, ChartPanel, dailyUtilisation, noShowRates } from './chart-panels';
import { ExplanationSheet } from './explanation-sheet';
import type { Topic } from './explanations';
import { LatestEvents } from './latest-events';
import { PanelPair } from './panel';
import { RepeatNoShows } from './repeat-no-shows';
import { RoomTable } from './room-table';
import { Summary } from './summary';

interface Props {
  filter: RangeFilter;
  onOpenRoom: (roomId: string) => void;
  onOpenBooking: (bookingId: string) => void;
  onOpenLog: () => void;
  onExportDays: () => void;
}

function Report({ report, ...props }: Props & { report: UsageReport }) {
  const [topic, setTopic] = useState<Topic>();
  const shared = { report, onExplain: setTopic };
  const exportDays = (
    <IconButton icon={Download} label="Export the days as CSV" onPress={props.onExportDays} />
  );
  return (
    <>
      <Summary {...shared} />
      <Caveats totals={report.totals} onExplain={setTopic} />
      <PanelPair>
        <ChartPanel draw={dailyUtilisation} action={exportDays} {...shared} />
        <BusyHours cells={report.busyHours} onExplain={() => setTopic('busyHours')} />
      </PanelPair>
      <PanelPair>
        <ChartPanel draw={noShowRates} {...shared} />
        <ChartPanel draw={bookedAndUsed} {...shared} />
      </PanelPair>
      <PanelPair uneven>
        {props.filter.roomId ? (
          <LatestEvents {...props} />
        ) : (
          <RoomTable rooms={report.rooms} onOpen={props.onOpenRoom} />
        )}
        <RepeatNoShows
          report={report}
          onExplain={() => setTopic('repeatNoShows')}
          onOpenBooking={props.onOpenBooking}
        />
      </PanelPair>
      {topic && (
        <ExplanationSheet topic={topic} report={report} onClose={() => setTopic(undefined)} />
      )}
    </>
  );
}

export function UsageView(props: Props) {
  const query = useUsageReport(props.filter);
  const stale = query.isRefetchError && `These figures may be out of date. ${query.error.message}`;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <View
        aria-busy={query.isPlaceholderData}
        className="grow gap-4 pb-6"
        // The last period's figures stay, dimmed, until the next arrive.
        style={[pageColumn(), query.isPlaceholderData && { opacity: 0.5 }]}
      >
        <Notice mood="warn">{stale || null}</Notice>
        <Loaded query={query} what="the report">
          {(report) =>
            hasActivity(report.totals) ? <Report report={report} {...props} /> : <NoActivity />
          }
        </Loaded>
      </View>
    </ScrollView>
  );
}
