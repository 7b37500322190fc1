import { useState } from 'react';
import { View } from 'react-native';
import { counted } from '@/components/ui/counted';
import { Notice } from '@/components/ui/notice';
import { useDoor, useDoorState } from '@/hooks/door/use-door';
import { useSettled } from '@/hooks/door/use-settled';
import { DoorButton } from '../door-button';
import { DoorText } from '../door-text';

export function UnpairQuestion({ onCancel }: { onCancel: () => void }) {
  const door = useDoor();
  const queued = useDoorState((state) => state.queue.length);
  const [attempt, setAttempt] = useState<'busy' | 'failed'>();
  const anyway = attempt === 'failed';
  const held = !useSettled(String(anyway));

  async function unpair() {
    setAttempt('busy');
    if (!(await door.unpair({ anyway }))) setAttempt('failed');
  }

  return (
    <>
      <DoorText size={20} lines={0}>
        This tablet will stop showing the room, and show a new pairing code.
      </DoorText>
      {queued > 0 && (
        <Notice mood="warn">
          {`The server has not received ${counted(queued, 'action')} made here. Unpairing now would lose ${queued === 1 ? 'it' : 'them'}.`}
        </Notice>
      )}
      {anyway && (
        <Notice>
          The server did not answer. If you unpair anyway, also remove this tablet in the Devices
          tab.
        </Notice>
      )}
      <View className="flex-row flex-wrap gap-3">
        <DoorButton grow label="Cancel" held={held} onPress={onCancel} />
        <DoorButton
          grow
          label={anyway ? 'Unpair anyway' : 'Unpair'}
          fill="busy"
          held={held}
          busy={attempt === 'busy'}
          onPress={unpair}
        />
      </View>
    </>
  );
}
