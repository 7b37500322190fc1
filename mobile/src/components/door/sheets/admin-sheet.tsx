import { useState } from 'react';
import { AdminTools } from './admin-tools';
import { DoorSheet, type RoomSheetProps } from './door-sheet';
import { PinForm } from './pin-form';

/** It locks again whenever it closes. */
export function AdminSheet({ view, onClose }: RoomSheetProps) {
  const [pin, setPin] = useState('');
  const [unlocked, setUnlocked] = useState(false);
  return (
    <DoorSheet title="Admin unlock" typed={pin} onClose={onClose}>
      {() =>
        unlocked ? (
          <AdminTools view={view} />
        ) : (
          <PinForm pin={pin} onChange={setPin} onUnlocked={() => setUnlocked(true)} />
        )
      }
    </DoorSheet>
  );
}
