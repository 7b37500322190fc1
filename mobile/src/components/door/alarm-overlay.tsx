import {
  BAND_LABELS,
  daysAround,
  formatTime,
  freeUntil,
  SECOND,
  type DoorBooking,
} from '@doorplate/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { counted } from '@/components/ui/counted';
import { Icon } from '@/components/ui/icon';
import { useAnnouncement } from '@/hooks/door/use-announcement';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import { useSettled } from '@/hooks/door/use-settled';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import type { DoorView } from '@/stores/door/door-view';
import { DoorButton } from './door-button';
import { DoorText } from './door-text';
import { joinDetails, minutesUntil } from './wording';

type Lines = [headline: string, detail: string, after: string];

const TEST_VOLUMES = {
  off: 'Its sound is turned off for this room',
  low: 'It rings at low volume in this room',
  normal: 'It rings at normal volume in this room',
};

function whatFollows({ end }: DoorBooking, { schedule, minute }: DoorView): string {
  const { bookings, settings, validUntil } = schedule;
  const takenAt = freeUntil(bookings, end, validUntil);
  const time = formatTime(takenAt, settings);
  if (takenAt === end) return `The next meeting starts at ${time}`;
  if (takenAt < daysAround(minute, settings.timezone).end) return `The room is free until ${time}`;
  return 'The room is free for the rest of the day';
}

function wordsFor(meeting: DoorBooking | undefined, view: DoorView): Lines {
  const { settings, room } = view.schedule;
  if (!meeting) {
    const lead = counted(settings.alarmLeadMin, 'minute');
    return ['Test alarm', `It shows ${lead} before a meeting ends`, TEST_VOLUMES[room.alarmVolume]];
  }
  return [
    `${counted(minutesUntil(meeting.end, view.minute), 'minute')} left`,
    `This meeting ends at ${formatTime(meeting.end, settings)}`,
    whatFollows(meeting, view),
  ];
}

/** On for a second and off for a second, well below any rate that could cause a seizure. */
function useFlash(): boolean {
  const still = useReducedMotion();
  const [lit, setLit] = useState(true);
  useEffect(() => {
    if (still) return;
    const timer = setInterval(() => setLit((was) => !was), SECOND);
    return () => clearInterval(timer);
  }, [still]);
  return lit;
}

interface Props {
  view: DoorView;
  /** With none, this is the administrator's test. */
  meeting?: DoorBooking;
  onExtend?: () => void;
  onDismiss: () => void;
}

/** Covers only the band, so the next group can still check in from the strip below it. */
export function AlarmOverlay({ view, meeting, onExtend, onDismiss }: Props) {
  const { px, radius, short, narrow, portrait } = useDoorLayout();
  const lit = useFlash();
  const held = !useSettled('alarm');
  const [headline, detail, after] = wordsFor(meeting, view);
  useAnnouncement(`${headline}. ${detail}. ${after}`);
  const size = px(short || portrait ? 50 : 68);
  const look = { large: true, held, grow: narrow };
  return (
    <View
      testID="alarm"
      className={`flex-1 ${lit ? 'bg-awaiting' : 'bg-busy'}`}
      style={{ borderRadius: radius, padding: px(short ? 14 : 22) }}
    >
      <View
        className="flex-1 items-center justify-center bg-night"
        style={{ borderRadius: radius / 2, padding: px(16), gap: px(short ? 12 : 28) }}
      >
        <View role="alert" className="w-full items-center" style={{ gap: px(4) }}>
          {meeting && !short && (
            <DoorText size={px(22, 15)} weight="500" tone="quiet">
              {joinDetails(BAND_LABELS.in_use, meeting.title)}
            </DoorText>
          )}
          <View className="flex-row items-center" style={{ gap: px(18) }}>
            <Icon glyph={BellRing} size={size} tone="awaiting" />
            <DoorText size={size} weight="700">
              {headline}
            </DoorText>
          </View>
          <DoorText size={px(27, 17)} weight="500" lines={short ? 1 : 2} className="text-center">
            {detail}
          </DoorText>
          <DoorText size={px(23, 15)} tone="quiet" lines={2} className="text-center">
            {after}
          </DoorText>
        </View>
        <View className="w-full flex-row justify-center" style={{ gap: px(16, 8) }}>
          {onExtend && (
            <DoorButton
              {...look}
              label="Extend"
              icon={ClockPlus}
              fill="white"
              ink="night"
              onPress={onExtend}
            />
          )}
          <DoorButton {...look} label="Dismiss" onPress={onDismiss} />
        </View>
      </View>
    </View>
  );
}
