import type { UsageFigures } from '@doorplate/core/usage';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { amount, duration, percent, whole } from '../format';
import { useLayout } from '../use-layout';
import type { Topic } from './explanations';

const caveatsOf = (f: UsageFigures): [Topic, Glyph, string, string][] => [
  [
    'unmonitored',
    EyeOff,
    `${amount(f.unmonitored, 'booking')} unmonitored`,
    f.unmonitored > 0
      ? `No-show rate without them: ${percent(f.monitoredNoShowRate)}`
      : 'Every booking could be judged',
  ],
  [
    'noCheckOuts',
    Hourglass,
    `${whole(f.noCheckOuts)} with no check-out`,
    `of ${amount(f.meetings, 'finished meeting')}`,
  ],
  [
    'instant',
    Zap,
    `${whole(f.instantMeetings)} booked at the door`,
    `of ${amount(f.meetings, 'finished meeting')}`,
  ],
  [
    'outsideHours',
    Moon,
    `${duration(f.outsideHoursMinutes)} outside working hours`,
    `of ${duration(f.usedMinutes)} used`,
  ],
];

interface Props {
  totals: UsageFigures;
  onExplain: (topic: Topic) => void;
}

/** What a reader must know to trust the headline figures. */
export function Caveats({ totals, onExplain }: Props) {
  const { isPhone, isWide } = useLayout();
  const width = isWide ? 'w-1/4' : isPhone ? 'w-full' : 'w-1/2';
  return (
    <Card className={`flex-row flex-wrap py-2 ${isPhone ? 'px-2' : 'px-3'}`}>
      {caveatsOf(totals).map(([topic, icon, fact, basis]) => (
        <Touchable
          key={topic}
          label={`${fact}, ${basis}`}
          onPress={() => onExplain(topic)}
          className={`min-h-11 flex-row items-center gap-3 rounded-input px-3 py-1.5 ${width}`}
        >
          <Icon glyph={icon} tone="accent-ink" />
          <View className="flex-1">
            <Text variant="label">{fact}</Text>
            <Text variant="custom" tone="quiet" className="text-[13px]">
              {basis}
            </Text>
          </View>
        </Touchable>
      ))}
    </Card>
  );
}
