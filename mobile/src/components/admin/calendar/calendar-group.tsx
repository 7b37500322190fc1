import type { CalendarStatus } from '@doorplate/core';
import { useMutation } from '@tanstack/react-query';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { counted } from '@/components/ui/counted';
import { Notice } from '@/components/ui/notice';
import { Row, RowGroup } from '@/components/ui/rows';
import { addGroupwareRooms, syncCalendar } from '@/hooks/use-calendar';
import { acknowledge } from '../acknowledgement';
import { useOrganisation } from '../organisation';
import { formatMoment } from '../wording';
import { LinkEditor } from './link-editor';
import { PROVIDERS } from './providers';
import { SyncProblems } from './sync-problems';

const BADGES = {
  ok: { label: 'Connected', mood: 'good', icon: CircleCheck },
  error: { label: 'Error', mood: 'bad', icon: CircleAlert },
  never: { label: 'Not imported yet', mood: 'quiet', icon: Clock },
} as const;

export function CalendarGroup({ calendar, now }: { calendar: CalendarStatus; now: number }) {
  const clock = useOrganisation();
  const [editing, setEditing] = useState(false);
  const sync = useMutation({
    mutationFn: syncCalendar,
    onSuccess: ({ status }) => status === 'error' || acknowledge('Calendar synced'),
  });
  const addRooms = useMutation({
    mutationFn: addGroupwareRooms,
    onSuccess: ({ rooms }) =>
      acknowledge(
        rooms.length > 0
          ? `${counted(rooms.length, 'room')} added`
          : 'The calendar lists no other rooms',
      ),
  });
  const { status, lastRunAt, link, readOnly, pendingWrites } = calendar;
  const provider = calendar.provider && PROVIDERS[calendar.provider];
  const edit = () => setEditing(true);
  const waiting =
    pendingWrites.length > 0
      ? `${counted(pendingWrites.length, 'change')} waiting`
      : 'None waiting';

  return (
    <View className="gap-6">
      {provider ? (
        <RowGroup title="Calendar">
          <Row icon={CalendarDays} label={provider.label} detail={link.url} onPress={edit} />
          <Row icon={Activity} label="Status" trailing={<Badge {...BADGES[status]} />} />
          <Row
            icon={RefreshCw}
            label="Last import"
            detail={lastRunAt === null ? 'Never' : formatMoment(lastRunAt, now, clock)}
            trailing={
              <Button
                kind="secondary"
                label="Sync now"
                busy={sync.isPending}
                onPress={() => sync.mutate()}
              />
            }
          />
          <Row
            icon={CloudUpload}
            label="Pending writes"
            detail={
              readOnly ? 'This calendar is read-only, so door actions stay in Doorplate' : waiting
            }
          />
          {provider.listsRooms && (
            <Row
              icon={ListPlus}
              label="The calendar’s rooms"
              trailing={
                <Button
                  kind="secondary"
                  label="Add all"
                  busy={addRooms.isPending}
                  onPress={() => addRooms.mutate()}
                />
              }
            />
          )}
        </RowGroup>
      ) : (
        <RowGroup title="Calendar">
          <Row
            icon={CalendarDays}
            label="Link a calendar"
            detail="Not linked: doors show instant bookings only"
            onPress={edit}
          />
        </RowGroup>
      )}
      <Notice>{sync.error?.message}</Notice>
      <Notice>{addRooms.error?.message}</Notice>
      {provider && <SyncProblems calendar={calendar} />}
      {editing && <LinkEditor calendar={calendar} onClose={() => setEditing(false)} />}
    </View>
  );
}
