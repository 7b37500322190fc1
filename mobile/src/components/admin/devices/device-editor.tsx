import { deviceChange, type Device } from '@doorplate/core';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { renameDevice, unpairDevice } from '@/hooks/use-devices';
import { useSavingForm } from '@/hooks/use-saving-form';
import { TextControl } from '../forms/controls';
import { EditSheet } from '../forms/edit-sheet';
import { Removal } from '../forms/removal';

export function DeviceEditor({ device, onClose }: { device: Device; onClose: () => void }) {
  const [unpairing, setUnpairing] = useState(false);
  const onBack = () => setUnpairing(false);
  const form = useSavingForm({
    schema: deviceChange,
    initial: { label: device.label },
    save: (change) => renameDevice(device.id, change).then(onClose),
  });
  const unpair = {
    title: `Unpair ${device.label}?`,
    onBack,
    content: (
      <Removal
        message={`It stops showing ${device.roomName} and goes back to its pairing code. Anything tapped on it that has not reached the server is lost.`}
        confirmLabel="Unpair"
        remove={() => unpairDevice(device.id)}
        onDone={onClose}
        onCancel={onBack}
      />
    ),
  };
  return (
    <EditSheet
      title={device.label}
      form={form}
      saveLabel="Rename"
      detour={unpairing ? unpair : undefined}
      onClose={onClose}
    >
      {device.canSound === false && (
        <Notice mood="warn">
          This tablet’s browser blocks the alarm’s sound. Tap the door once to allow it.
        </Notice>
      )}
      <TextControl
        name="label"
        label="Name"
        autoComplete="off"
        hint={`It shows ${device.roomName}.`}
      />
      <Button
        kind="caution"
        icon={Unlink}
        label="Unpair tablet"
        onPress={() => setUnpairing(true)}
      />
    </EditSheet>
  );
}
