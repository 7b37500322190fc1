import { pairRequest, type Room } from '@doorplate/core';
import Tablet from 'lucide-react-native/icons/tablet';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { GradientCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { pairTablet } from '@/hooks/use-rooms';
import { useSavingForm } from '@/hooks/use-saving-form';
import { serverAddress } from '@/services/server';
import type { ColourName } from '@/theme/tokens';
import { acknowledge } from '../acknowledgement';
import { TextControl } from '../forms/controls';
import { FormFrame, SubmitButton } from '../forms/form-frame';

function DoorDirections({ tone }: { tone: ColourName }) {
  const address = serverAddress();
  const onlyHere = /^https?:\/\/(localhost|127\.|\[::1\])/.test(address);
  return (
    <Text variant="custom" tone={tone} className="text-[15px] leading-[22px]">
      On the tablet, open{' '}
      <Text selectable variant="custom" tone={tone} className="font-bold">
        {address}/door
      </Text>{' '}
      or the Doorplate app. It shows a code to enter here.
      {onlyHere && ' From another device, use this computer’s network address instead.'}
    </Text>
  );
}

/** Leads a newcomer on from the first room. */
export function PairingLead({ room, onPair }: { room: Room; onPair: () => void }) {
  return (
    <GradientCard className="flex-row flex-wrap items-center gap-4 p-5">
      <View className="shrink grow basis-72 gap-1">
        <Text role="heading" aria-level={2} variant="heading" tone="night">
          Next, put {room.name} on its door
        </Text>
        <DoorDirections tone="night" />
      </View>
      <Button kind="secondary" icon={Tablet} label="Enter the code" onPress={onPair} />
    </GradientCard>
  );
}

export function PairingForm({ room, onDone }: { room: Room; onDone: () => void }) {
  const form = useSavingForm({
    schema: pairRequest,
    initial: { code: '' },
    save: async (request) => {
      await pairTablet(room.id, request);
      acknowledge(`Tablet paired with ${room.name}`);
      onDone();
    },
  });
  return (
    <FormFrame of={form}>
      <DoorDirections tone="quiet" />
      <TextControl
        name="code"
        label="Pairing code"
        kind="exact"
        autoCapitalize="characters"
        autoComplete="off"
        style={{ fontSize: 28, fontWeight: '700', letterSpacing: 8, textAlign: 'center' }}
      />
      <SubmitButton of={form} label="Pair" />
    </FormFrame>
  );
}
