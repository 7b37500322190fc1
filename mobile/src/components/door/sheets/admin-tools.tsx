import BellRing from 'lucide-react-native/icons/bell-ring';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { View } from 'react-native';
import { counted } from '@/components/ui/counted';
import { Notice } from '@/components/ui/notice';
import { useDoor, useDoorState } from '@/hooks/door/use-door';
import { devicePorts } from '@/services/door/device-ports';
import { serverAddress } from '@/services/server';
import { isOffline, type DoorView } from '@/stores/door/door-view';
import { useSoundStatus } from '@/stores/door/sound-status';
import { DoorButton } from '../door-button';
import { DoorText } from '../door-text';
import { dayAndTime, joinDetails } from '../wording';
import { UnpairQuestion } from './unpair-question';

function Facts({ view: { minute, schedule } }: { view: DoorView }) {
  const state = useDoorState((all) => all);
  const when = (instant: number | null) =>
    instant === null ? 'Never' : dayAndTime(instant, minute, schedule.settings);
  const facts = {
    Server: serverAddress(),
    'Last sync': joinDetails(when(state.lastSyncAt), isOffline(state) ? 'offline' : ''),
    'Calendar read': when(state.calendarSyncedAt),
    Queue: state.queue.length > 0 ? `${counted(state.queue.length, 'action')} waiting` : 'Empty',
    'App version': devicePorts.appVersion,
  };
  return (
    <View className="gap-2 rounded-card bg-raised px-5 py-4">
      {Object.entries(facts).map(([name, value]) => (
        <View key={name} className="flex-row justify-between gap-4">
          <DoorText size={17} tone="quiet" className="shrink-0">
            {name}
          </DoorText>
          <DoorText size={17} weight="500" lines={2} className="shrink text-right">
            {value}
          </DoorText>
        </View>
      ))}
    </View>
  );
}

export function AdminTools({ view }: { view: DoorView }) {
  const door = useDoor();
  const notificationsRefused = useSoundStatus((status) => status.notificationsRefused);
  const [sync, setSync] = useState<'busy' | 'done' | 'failed'>();
  const [unpairing, setUnpairing] = useState(false);
  if (unpairing) return <UnpairQuestion onCancel={() => setUnpairing(false)} />;

  async function forceSync() {
    setSync('busy');
    setSync((await door.room()?.forceSync()) ? 'done' : 'failed');
  }

  return (
    <>
      <Facts view={view} />
      {notificationsRefused && (
        <Notice mood="warn">
          Notifications are turned off, so the end alarm rings only while Doorplate is on screen.
          Allow them in the tablet’s settings.
        </Notice>
      )}
      {sync === 'done' && <Notice mood="good">Synced with the server.</Notice>}
      {sync === 'failed' && <Notice>The server did not answer. The door keeps trying.</Notice>}
      <View className="flex-row flex-wrap gap-3">
        <DoorButton
          grow
          label="Force sync"
          icon={RefreshCw}
          fill="white"
          ink="night"
          busy={sync === 'busy'}
          onPress={forceSync}
        />
        <DoorButton grow label="Test alarm" icon={BellRing} onPress={door.testAlarm} />
        <DoorButton
          grow
          label="Unpair device"
          icon={Unlink}
          ink="bad"
          onPress={() => setUnpairing(true)}
        />
      </View>
    </>
  );
}
