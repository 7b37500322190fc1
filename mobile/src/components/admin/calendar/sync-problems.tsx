import type { CalendarStatus } from '@doorplate/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row, RowGroup } from '@/components/ui/rows';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 50;

/** Which room, what and why, for each import or write that failed. */
export function SyncProblems({ calendar }: { calendar: CalendarStatus }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const writes = calendar.pendingWrites.filter(({ lastError }) => lastError);
  // A room whose import works gives its failed write as its own error.
  const rooms = calendar.rooms.filter(
    ({ roomId, lastError }) =>
      lastError &&
      !writes.some((write) => write.roomId === roomId && lastError.includes(write.description)),
  );
  const problems = [
    ...writes.map(({ id, roomName, description, lastError }) => ({
      id,
      icon: CloudAlert,
      label: `${roomName}: ${description}`,
      lastError,
    })),
    ...rooms.map(({ roomId, name, lastError }) => ({
      id: roomId,
      icon: CalendarX,
      label: `${name}: Import`,
      lastError,
    })),
  ];

  if (problems.length === 0) return <Notice>{calendar.lastError}</Notice>;
  return (
    <RowGroup title="Failed, and being retried">
      {problems.slice(0, shown).map(({ id, icon, label, lastError }) => (
        <Row key={id} danger icon={icon} label={label} detail={lastError ?? undefined} />
      ))}
      {problems.length > shown && (
        <Button
          kind="quiet"
          label={`Show more (${problems.length - shown})`}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </RowGroup>
  );
}
