import { addDays, formatDate, weekday } from '@doorplate/core';
import type { DateRange } from '@doorplate/core/usage';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { View } from 'react-native';
import { DAY_NAMES } from '@/components/admin/wording';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { startOfMonth } from './periods';

interface Props {
  range: DateRange;
  today: string;
  onPick: (date: string) => void;
}

const DAYS_IN_AVERAGE_MONTH = 30.44;
const column = { width: `${99.99 / 7}%` } as const;

function Day({ date, range: { from, to }, today, onPick }: Props & { date: string }) {
  const isEnd = date === from || date === to;
  const isInside = from <= date && date <= to;
  const corners = `${date === from ? 'rounded-l-full' : ''} ${date === to ? 'rounded-r-full' : ''}`;
  return (
    <Touchable
      label={`${formatDate(date, 'D MMMM YYYY')}${isInside ? ', chosen' : ''}`}
      disabled={date > today}
      onPress={() => onPick(date)}
      className={`h-11 items-center justify-center ${corners} ${isEnd ? 'bg-accent' : isInside ? 'bg-accent-soft' : ''}`}
      style={{ ...column, opacity: date > today ? 0.35 : 1 }}
    >
      <Text tone={isEnd ? 'night' : 'ink'} className={isEnd || date === today ? 'font-bold' : ''}>
        {Number(date.slice(8))}
      </Text>
    </Touchable>
  );
}

/** It works on plain dates, so the zone of this device plays no part. */
export function MonthGrid(props: Props) {
  const [month, setMonth] = useState(startOfMonth(props.range.to));
  const monday = addDays(month, 1 - weekday(month));
  function turn(months: number) {
    const middle = addDays(month, 14 + Math.round(months * DAYS_IN_AVERAGE_MONTH));
    setMonth(startOfMonth(middle < props.today ? middle : props.today));
  }
  const isLatest = month === startOfMonth(props.today);
  const forward = { disabled: isLatest, style: { opacity: isLatest ? 0.35 : 1 } };
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton icon={ChevronsLeft} label="Previous year" onPress={() => turn(-12)} />
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => turn(-1)} />
        <Text variant="subheading" aria-live="polite" className="flex-1 text-center">
          {formatDate(month, 'MMMM YYYY')}
        </Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => turn(1)} {...forward} />
        <IconButton icon={ChevronsRight} label="Next year" onPress={() => turn(12)} {...forward} />
      </View>
      <View className="flex-row flex-wrap gap-y-0.5">
        {DAY_NAMES.map((name) => (
          <Text key={name} variant="small" tone="quiet" className="py-1 text-center" style={column}>
            {name}
          </Text>
        ))}
        {Array.from({ length: 6 * 7 }, (_, index) => addDays(monday, index)).map((date) =>
          startOfMonth(date) === month ? (
            <Day key={date} date={date} {...props} />
          ) : (
            <View key={date} className="h-11" style={column} />
          ),
        )}
      </View>
    </View>
  );
}
