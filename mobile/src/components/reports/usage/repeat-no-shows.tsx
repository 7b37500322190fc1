import { FEWEST_REPEAT_NO_SHOWS, type UsageReport } from '@doorplate/core/usage';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { amount, duration, whole } from '../format';
import { Panel, useFirstOf } from './panel';

const FEW_SERIES = 6;

interface Props {
  report: UsageReport;
  onExplain: () => void;
  onOpenBooking: (bookingId: string) => void;
}

export function RepeatNoShows({ report, onExplain, onOpenBooking }: Props) {
  const { repeatNoShows: list, repeatNoShowCount: count } = report;
  const { shown, more } = useFirstOf(list, FEW_SERIES);
  const howMany = count === 0 ? 'No recurring meeting was' : amount(count, 'recurring meeting');
  const cut = count > list.length ? `. These ${list.length} waste most` : '';
  const note = `${howMany} released ${FEWEST_REPEAT_NO_SHOWS} or more times${cut}`;
  return (
    <Panel flush title="Repeat no-shows" note={note} onExplain={onExplain}>
      {shown.map(({ bookingId, title, roomName, organiserName, noShows, wastedMinutes }) => {
        const where = [roomName, organiserName].filter(Boolean).join(' · ');
        const [wasted, times] = [
          `${duration(wastedMinutes)} wasted`,
          `released ${whole(noShows)} times`,
        ];
        return (
          <Touchable
            key={bookingId}
            label={[title, where, wasted, times].join(', ')}
            onPress={() => onOpenBooking(bookingId)}
            className="flex-row items-center gap-3 border-t border-line px-5 py-2.5"
            style={{ outlineOffset: -2 }}
          >
            <View className="flex-1 gap-0.5">
              <Text variant="label" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="caption" tone="quiet" numberOfLines={2}>
                {where}
              </Text>
            </View>
            <View className="items-end gap-0.5">
              <Text variant="label" tone="bad">
                {wasted}
              </Text>
              <Text variant="caption" tone="quiet">
                {times}
              </Text>
            </View>
          </Touchable>
        );
      })}
      {more}
    </Panel>
  );
}
