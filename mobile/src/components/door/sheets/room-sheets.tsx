import type { SheetName } from '@/hooks/door/use-room-sheet';
import { AdminSheet } from './admin-sheet';
import { CheckInSheet } from './check-in-sheet';
import type { RoomSheetProps } from './door-sheet';
import { EndSheet } from './end-sheet';
import { ExtendSheet } from './extend-sheet';
import { UseNowSheet } from './use-now-sheet';

const SHEETS = {
  'use-now': UseNowSheet,
  'check-in': CheckInSheet,
  extend: ExtendSheet,
  end: EndSheet,
  admin: AdminSheet,
};

export function RoomSheet({ name, ...props }: RoomSheetProps & { name: SheetName }) {
  const Named = SHEETS[name];
  return <Named {...props} />;
}
