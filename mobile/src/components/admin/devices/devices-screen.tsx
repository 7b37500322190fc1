import type { Device } from '@doorplate/core';
import { router, useIsFocused } from 'expo-router';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useDevices } from '@/hooks/use-devices';
import { CardGrid } from '../card-grid';
import { ListCard } from '../list-card';
import { Loaded } from '../loaded';
import { useOrganisation } from '../organisation';
import { formatMoment } from '../wording';
import { DeviceEditor } from './device-editor';

function DeviceCard({
  device,
  now,
  onPress,
}: {
  device: Device;
  now: number;
  onPress: () => void;
}) {
  const state = device.online ? 'Online' : 'Offline';
  const version = device.appVersion ? `Version ${device.appVersion}` : 'Version unknown';
  return (
    <ListCard
      title={device.label}
      state={state}
      badge={
        <View className="flex-row items-center gap-1.5">
          <View
            className={`h-2.5 w-2.5 rounded-full ${device.online ? 'bg-green-500' : 'border-2 border-edge'}`}
          />
          <Text variant="small" tone={device.online ? 'good' : 'quiet'}>
            {state}
          </Text>
        </View>
      }
      lines={[
        `${device.roomName} · ${version}`,
        `Last seen ${formatMoment(device.lastSeenAt, now, useOrganisation())}`,
      ]}
      warning={device.canSound === false ? 'Cannot sound the alarm' : null}
      onPress={onPress}
    />
  );
}

export function DevicesScreen() {
  const query = useDevices({ live: useIsFocused() });
  const [edited, setEdited] = useState<Device>();
  const all = query.data?.devices ?? [];
  const online = all.length > 0 && (
    <Text variant="label" tone="quiet">
      {all.filter((device) => device.online).length} of {all.length} online
    </Text>
  );
  return (
    <>
      <Page title="Devices" actions={online} scrolls={all.length === 0}>
        <Loaded query={query} what="the tablets">
          {({ devices }) =>
            devices.length > 0 ? (
              <CardGrid
                items={devices}
                searchLabel="Search tablets"
                textOf={({ label, roomName }) => `${label} ${roomName}`}
                refreshError={query.error}
                renderCard={(device) => (
                  <DeviceCard
                    device={device}
                    now={query.dataUpdatedAt}
                    onPress={() => setEdited(device)}
                  />
                )}
              />
            ) : (
              <EmptyState
                icon={Tablet}
                title="No tablets yet"
                message="Open Rooms, choose a room and tap Pair tablet."
              >
                <Button
                  kind="secondary"
                  label="Go to Rooms"
                  onPress={() => router.navigate('/admin/rooms')}
                />
              </EmptyState>
            )
          }
        </Loaded>
      </Page>
      {edited && <DeviceEditor device={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
