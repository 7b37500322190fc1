import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/icon';
import { useDoorState } from '@/hooks/door/use-door';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import { isCalendarStale, showsOfflineBanner, type DoorView } from '@/stores/door/door-view';
import { useSoundStatus } from '@/stores/door/sound-status';
import { DoorText } from './door-text';
import { dayAndTime, joinDetails } from './wording';

function Note({ icon, text, loud }: { icon: Glyph; text: string; loud?: boolean }) {
  const size = useDoorLayout().px(16, 13);
  const tone = loud ? 'night' : 'quiet';
  return (
    <View
      role="status"
      className={`shrink flex-row items-center gap-2 rounded-full px-3 ${loud ? 'bg-white' : ''}`}
      style={{ paddingVertical: size / 8 }}
    >
      <Icon glyph={icon} size={size} tone={tone} />
      <DoorText size={size} weight="500" tone={tone} className="shrink">
        {text}
      </DoorText>
    </View>
  );
}

/** What is amiss with the tablet itself. It sits in the bottom margin, so nothing moves for it. */
export function StatusNotes({ view: { schedule, minute } }: { view: DoorView }) {
  const { px, margin } = useDoorLayout();
  const when = (instant: number | null) =>
    instant === null ? '' : dayAndTime(instant, minute, schedule.settings);
  const offline = useDoorState((state) => {
    if (!showsOfflineBanner(state)) return null;
    return joinDetails('Offline', state.lastSyncAt ? `last sync ${when(state.lastSyncAt)}` : '');
  });
  const staleSince = useDoorState((state) =>
    isCalendarStale(state) ? state.calendarSyncedAt : null,
  );
  const muted = useSoundStatus(({ blocked }) => blocked) && schedule.room.alarmVolume !== 'off';
  return (
    <View
      className="flex-row flex-wrap content-center items-center justify-center"
      style={{ minHeight: margin + px(16, 14) }}
    >
      {offline && <Note icon={WifiOff} loud text={offline} />}
      {!offline && staleSince !== null && (
        <Note icon={CalendarClock} text={`Calendar last synced ${when(staleSince)}`} />
      )}
      {muted && <Note icon={VolumeX} text="Tap to turn on sound" />}
    </View>
  );
}
