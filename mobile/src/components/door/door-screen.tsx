import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RunningDoor, useDoorState, useRunningDoor } from '@/hooks/door/use-door';
import { useWarmSheets } from '@/hooks/use-warm-sheets';
import { isOffline } from '@/stores/door/door-view';
import { ThemeScope } from '@/theme';
import { Interlude } from './interlude';
import { PairingScreen } from './pairing-screen';
import { Recovery } from './recovery';
import { RoomStatus } from './room-status';

function CurrentScreen() {
  const phase = useDoorState((state) => state.phase);
  const view = useDoorState((state) => state.view);
  const offline = useDoorState(isOffline);
  if (phase === 'loading') return null;
  if (phase === 'pairing') return <PairingScreen />;
  if (view) return <RoomStatus view={view} />;
  return offline ? (
    <Interlude title="Schedule unavailable" message="No connection. The door keeps trying." />
  ) : (
    <Interlude title="Paired" message="Fetching the room’s schedule" />
  );
}

export function DoorScreen() {
  const door = useRunningDoor();
  useWarmSheets();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <ThemeScope scheme="dark">
      <StatusBar hidden />
      <View
        role="main"
        className="flex-1 select-none bg-page"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        {/* The engine is outside the boundary, so it goes on syncing and sending after a crash. */}
        <RunningDoor value={door}>
          <Recovery>
            <CurrentScreen />
          </Recovery>
        </RunningDoor>
      </View>
    </ThemeScope>
  );
}
