import { ActivityIndicator, View } from 'react-native';
import { useColours } from '@/theme';
import { DoorText } from './door-text';

/** Fills the screen while the door has nothing to show, and is putting that right by itself. */
export function Interlude({ title, message }: { title: string; message: string }) {
  return (
    <View role="status" className="flex-1 items-center justify-center gap-3 p-6">
      <ActivityIndicator aria-hidden size="large" color={useColours().quiet} />
      <DoorText role="heading" size={32} weight="700" lines={0} className="mt-3 text-center">
        {title}
      </DoorText>
      <DoorText size={20} tone="quiet" lines={0} className="text-center">
        {message}
      </DoorText>
    </View>
  );
}
