import { View } from 'react-native';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import { useFreeRooms } from '@/hooks/door/use-free-rooms';
import type { DoorView } from '@/stores/door/door-view';
import { FreeRooms } from './free-rooms';
import { Timeline } from './timeline/timeline';

/** Today's timeline, and other rooms whenever this one cannot be had. */
export function SidePanels({ view }: { view: DoorView }) {
  const { gap, portrait, sideWidth } = useDoorLayout();
  const freeRooms = useFreeRooms(view.useNow.length === 0);
  const knowsToday = view.band.state !== 'unavailable';
  if (!knowsToday && freeRooms.length === 0) return null;
  return (
    <View style={portrait ? { gap, flex: 6, flexDirection: 'row' } : { gap, width: sideWidth }}>
      {knowsToday && <Timeline view={view} />}
      {freeRooms.length > 0 && <FreeRooms rooms={freeRooms} style={view.schedule.settings} />}
    </View>
  );
}
