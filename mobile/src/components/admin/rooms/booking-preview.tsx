import {
  formatDate,
  formatTimeRange,
  localDate,
  publicTitle,
  type ClockStyle,
  type PreviewReply,
} from '@doorplate/core';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

const SHOWN = 5;

export function BookingPreview({ preview, clock }: { preview: PreviewReply; clock: ClockStyle }) {
  const records = [...preview.records].sort((a, b) => a.start - b.start);
  return (
    <>
      {records.length === 0 ? (
        <Notice mood="good">The calendar answers, and has no bookings in the next 7 days.</Notice>
      ) : (
        <View role="status" className="gap-3 rounded-input bg-raised p-3.5">
          {records.slice(0, SHOWN).map((record) => (
            <View key={record.externalId} className="gap-0.5">
              <Text variant="label" numberOfLines={1}>
                {publicTitle(record)}
              </Text>
              <Text variant="caption" tone="quiet">
                {formatDate(localDate(record.start, clock.timezone))} ·{' '}
                {formatTimeRange(record, clock)}
              </Text>
            </View>
          ))}
          {records.length > SHOWN && (
            <Text variant="caption" tone="quiet">
              And {records.length - SHOWN} more in the next 7 days
            </Text>
          )}
        </View>
      )}
      <Notice mood="warn">{preview.problems.slice(0, SHOWN).join('\n')}</Notice>
    </>
  );
}
