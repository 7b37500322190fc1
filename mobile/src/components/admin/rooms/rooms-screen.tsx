import type { LiveRoom } from '@doorplate/core';
import { router, useIsFocused } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { Sheet } from '@/components/ui/sheet';
import { EmptyState } from '@/components/ui/states';
import { useDevices } from '@/hooks/use-devices';
import { useRooms } from '@/hooks/use-rooms';
import { CardGrid } from '../card-grid';
import { Loaded } from '../loaded';
import { useOrganisation } from '../organisation';
import { PairingForm, PairingLead } from './pairing';
import { RoomCard } from './room-card';
import { RoomEditor } from './room-editor';

export function RoomsScreen() {
  const query = useRooms({ live: useIsFocused() });
  const settings = useOrganisation();
  const noTablets = useDevices().data?.devices.length === 0;
  const [edited, setEdited] = useState<LiveRoom | 'new'>();
  const [paired, setPaired] = useState<LiveRoom>();
  const first = query.data?.rooms[0];
  const addRoom = <Button icon={Plus} label="Add room" onPress={() => setEdited('new')} />;

  return (
    <>
      <Page title="Rooms" actions={first && addRoom} scrolls={!first}>
        <Loaded query={query} what="the rooms">
          {({ rooms }) =>
            first ? (
              <CardGrid
                items={rooms}
                searchLabel="Search rooms"
                textOf={({ name }) => name}
                refreshError={query.error}
                lead={noTablets && <PairingLead room={first} onPair={() => setPaired(first)} />}
                renderCard={(room) => <RoomCard room={room} clock={settings} onOpen={setEdited} />}
              />
            ) : (
              <EmptyState
                icon={DoorOpen}
                title="Add your first room"
                message="Give it a name and a capacity, then pair the tablet that hangs by its door."
              >
                {addRoom}
                <Button
                  kind="quiet"
                  label="Or add them from your calendar"
                  onPress={() => router.navigate('/admin/settings')}
                />
              </EmptyState>
            )
          }
        </Loaded>
      </Page>
      {edited && (
        <RoomEditor
          room={edited === 'new' ? undefined : edited}
          settings={settings}
          onClose={() => setEdited(undefined)}
        />
      )}
      {paired && (
        <Sheet title={`Pair a tablet with ${paired.name}`} onClose={() => setPaired(undefined)}>
          <PairingForm room={paired} onDone={() => setPaired(undefined)} />
        </Sheet>
      )}
    </>
  );
}
