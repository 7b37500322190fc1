import { SECOND } from '@doorplate/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Sheet } from '@/components/ui/sheet';
import { useSettled } from '@/hooks/door/use-settled';
import type { DoorView } from '@/stores/door/door-view';

const UNTOUCHED = 30 * SECOND;

export interface RoomSheetProps {
  view: DoorView;
  onClose: () => void;
}

interface Props {
  title: string;
  /** Text being typed, for a keyboard's taps do not reach the sheet. */
  typed?: string;
  onClose: () => void;
  /** `held` is true while a press could still be the second half of the tap that opened this. */
  children: (held: boolean) => ReactNode;
}

/** A sheet that closes by itself once its user has walked away. */
export function DoorSheet({ title, typed, onClose, children }: Props) {
  const held = !useSettled(title);
  const [touches, setTouches] = useState(0);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(() => close(), UNTOUCHED);
    return () => clearTimeout(timer);
  }, [touches, typed]);

  return (
    <Sheet
      large
      title={title}
      onClose={onClose}
      onCloseAttempt={held ? () => {} : undefined}
      onTouch={() => setTouches((count) => count + 1)}
    >
      {children(held)}
    </Sheet>
  );
}
