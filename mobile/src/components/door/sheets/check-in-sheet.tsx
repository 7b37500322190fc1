import { View } from 'react-native';
import { useSheetTap } from '@/hooks/door/use-sheet-tap';
import { DoorButton } from '../door-button';
import { DoorText } from '../door-text';
import { bookingTimes, joinDetails } from '../wording';
import { DoorSheet, type RoomSheetProps } from './door-sheet';

/** For a room that the calendar has given to several meetings at once. */
export function CheckInSheet({ view: { band, schedule, minute }, onClose }: RoomSheetProps) {
  const tap = useSheetTap(onClose);
  return (
    <DoorSheet title="Which meeting is yours?" onClose={onClose}>
      {(held) =>
        band.openForCheckIn.map((booking) => (
          <View key={booking.id} className="flex-row items-center gap-4">
            <View className="flex-1">
              <DoorText size={22} weight="600">
                {booking.title}
              </DoorText>
              <DoorText size={17} tone="quiet">
                {joinDetails(
                  bookingTimes(booking, minute, schedule.settings),
                  booking.organiserName,
                )}
              </DoorText>
            </View>
            <DoorButton
              label="Check in"
              spoken={`Check in to ${booking.title}`}
              fill="awaiting"
              ink="night"
              held={held}
              onPress={() => tap((taps) => taps.checkIn(booking.id))}
            />
          </View>
        ))
      }
    </DoorSheet>
  );
}
