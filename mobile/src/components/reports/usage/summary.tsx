import { daysIn, hasActivity, type UsageFigures, type UsageReport } from '@doorplate/core/usage';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Equal from 'lucide-react-native/icons/equal';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { GradientCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { amount, duration, formatRange, inHours, minutes, percent, whole } from '../format';
import { useLayout } from '../use-layout';
import type { Topic } from './explanations';

interface Headline {
  topic: Topic;
  label: string;
  value: (figures: UsageFigures) => string;
  unit?: string;
  basis: (figures: UsageFigures) => string;
  /** What is compared with the period before, in the unit that `change` names. */
  measure: (figures: UsageFigures) => number | null;
  change: (size: number) => string;
}

const inPoints = (share: number | null) => share && share * 100;
const points = (size: number) => amount(size, 'point');

const HEADLINES: Headline[] = [
  {
    topic: 'utilisation',
    label: 'Utilisation',
    value: (f) => percent(f.utilisation),
    basis: (f) => `${inHours(f.usedMinutes)} of ${inHours(f.workingMinutes)} hours`,
    measure: (f) => inPoints(f.utilisation),
    change: points,
  },
  {
    topic: 'noShows',
    label: 'No-show rate',
    value: (f) => percent(f.noShowRate),
    basis: (f) => `${whole(f.noShows)} of ${amount(f.bookings, 'booking')}`,
    measure: (f) => inPoints(f.noShowRate),
    change: points,
  },
  {
    topic: 'lengths',
    label: 'Booked · used',
    value: (f) => `${whole(f.avgBookedMinutes)} · ${whole(f.avgUsedMinutes)}`,
    unit: 'min',
    basis: () => 'average per meeting',
    measure: (f) => f.avgUsedMinutes,
    change: (size) => `${minutes(size)} used`,
  },
  {
    topic: 'givenBack',
    label: 'Hours given back',
    value: (f) => inHours(f.givenBackMinutes),
    basis: () => 'releases and early ends',
    measure: (f) => f.givenBackMinutes,
    change: duration,
  },
];

function changeIn({ measure, change }: Headline, { totals, previous }: UsageReport) {
  const [now, before] = [measure(totals), measure(previous.totals)];
  if (now === null || before === null || !hasActivity(previous.totals)) return null;
  const size = Math.round(now) - Math.round(before);
  if (size === 0) return { icon: Equal, words: 'No change' };
  return size > 0
    ? { icon: ArrowUpRight, words: `Up ${change(size)}` }
    : { icon: ArrowDownRight, words: `Down ${change(-size)}` };
}

interface Props {
  report: UsageReport;
  onExplain: (topic: Topic) => void;
}

export function Summary({ report, onExplain }: Props) {
  const { isPhone } = useLayout();
  const { totals, previous } = report;
  const before = daysIn(report) === 1 ? 'the day before' : `the ${daysIn(report)} days before`;
  const comparison = hasActivity(previous.totals)
    ? `versus ${before}`
    : 'nothing earlier to compare';
  return (
    <GradientCard className={isPhone ? 'p-2' : 'p-3'}>
      <View className="flex-row flex-wrap">
        {HEADLINES.map((headline) => {
          const { topic, label, unit } = headline;
          const [value, basis] = [headline.value(totals), headline.basis(totals)];
          const change = changeIn(headline, report);
          return (
            <Touchable
              key={topic}
              label={[label, unit ? `${value} ${unit}` : value, basis, change?.words]
                .filter(Boolean)
                .join(', ')}
              onPress={() => onExplain(topic)}
              className={`items-start rounded-input px-3 py-2 ${isPhone ? 'w-1/2' : 'w-1/4'}`}
            >
              <View className="max-w-full flex-row items-center gap-1.5">
                <Text variant="label" tone="night" className="shrink">
                  {label}
                </Text>
                <Icon glyph={Info} size={14} tone="night" />
              </View>
              <Text
                variant="custom"
                tone="night"
                className={`font-bold tracking-tight ${isPhone ? 'text-[32px]' : 'text-[38px]'}`}
              >
                {value}
                {unit && (
                  <Text variant="label" tone="night" className="tracking-normal">{` ${unit}`}</Text>
                )}
              </Text>
              <Text variant="custom" tone="night" className="text-[13px]">
                {basis}
              </Text>
              {change && (
                <View className="mt-2 max-w-full flex-row items-center gap-1 rounded-full bg-[#ffffff59] py-1 pl-1.5 pr-2.5">
                  <Icon glyph={change.icon} size={14} tone="night" />
                  <Text variant="small" tone="night" className="shrink">
                    {change.words}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      <Text variant="custom" tone="night" className="px-3 pb-1.5 pt-1 text-[13px]">
        {formatRange(report)}, {comparison}
      </Text>
    </GradientCard>
  );
}
