import { rangeProblem } from '@doorplate/core/usage';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { formatRange } from '../format';
import { MonthGrid } from './month-grid';
import { PRESETS, rangeOf, type Period, type Preset } from './periods';

interface Props {
  period: Period;
  today: string;
  onPick: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({ period, today, onPick, onClose }: Props) {
  const [range, setRange] = useState(rangeOf(period, today));
  const [awaitsEnd, setAwaitsEnd] = useState(false);
  const problem = rangeProblem(range);

  function pickDate(date: string) {
    const other = awaitsEnd ? range.from : date;
    setRange(date < other ? { from: date, to: other } : { from: other, to: date });
    setAwaitsEnd(!awaitsEnd);
  }

  const footer = (
    <>
      <Notice>{problem}</Notice>
      <Button
        label={`Show ${formatRange(range)}`}
        disabled={problem !== null}
        onPress={() => onPick(range)}
      />
    </>
  );
  return (
    <Sheet title="Period" onClose={onClose} footer={footer}>
      <View role="radiogroup" aria-label="Presets" className="flex-row flex-wrap gap-2">
        {(Object.keys(PRESETS) as Preset[]).map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            selected={preset === period}
            onPress={() => onPick(preset)}
          />
        ))}
      </View>
      <View className="gap-1 border-t border-line pt-3">
        <Text variant="caption" tone="quiet" aria-live="polite">
          {awaitsEnd ? 'Now pick the other end of the period.' : 'Or pick a first and a last day.'}
        </Text>
        <MonthGrid range={range} today={today} onPick={pickDate} />
      </View>
    </Sheet>
  );
}
