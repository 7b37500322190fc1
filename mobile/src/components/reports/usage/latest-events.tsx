import { formatDate, localDate } from '@doorplate/core';
import type { RangeFilter } from '@doorplate/core/usage';
import { View } from 'react-native';
import { Loaded } from '@/components/admin/loaded';
import { useOrganisation } from '@/components/admin/organisation';
import { Button } from '@/components/ui/button';
import { useLog } from '@/hooks/use-reports';
import { EventRow } from '../log/event-row';
import { Panel } from './panel';

const FEW_EVENTS = 5;

interface Props {
  filter: RangeFilter;
  onOpenBooking: (bookingId: string) => void;
  onOpenLog: () => void;
}

/** The end of a room's latest day in the log. */
export function LatestEvents({ filter, onOpenBooking, onOpenLog }: Props) {
  const clock = useOrganisation();
  const log = useLog(filter, FEW_EVENTS);
  const events = log.data?.pages[0]?.events ?? [];
  const day = events[0] && localDate(events[0].at, clock.timezone);
  const none = log.data ? 'None in this period' : '';
  return (
    <Panel
      flush
      title="Latest entries and exits"
      note={day ? formatDate(day, 'dddd D MMMM') : none}
    >
      <Loaded query={log} what="the log">
        {() =>
          events
            .filter(({ at }) => localDate(at, clock.timezone) === day)
            .map((event) => (
              <View key={event.id} className="border-t border-line px-1">
                <EventRow event={event} clock={clock} onOpen={onOpenBooking} />
              </View>
            ))
        }
      </Loaded>
      <View className="border-t border-line py-1">
        <Button kind="quiet" label="Open this room’s log" onPress={onOpenLog} />
      </View>
    </Panel>
  );
}
