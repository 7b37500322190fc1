import type { BandState } from '@doorplate/core';
import Ban from 'lucide-react-native/icons/ban';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { Glyph } from '@/components/ui/icon';
import type { ColourName } from '@/theme/tokens';

export const BAND_LOOKS: Record<BandState, { fill: ColourName; ink: ColourName; icon: Glyph }> = {
  vacant: { fill: 'vacant', ink: 'white', icon: DoorOpen },
  awaiting_check_in: { fill: 'awaiting', ink: 'night', icon: Hourglass },
  in_use: { fill: 'busy', ink: 'white', icon: UsersRound },
  out_of_service: { fill: 'line', ink: 'white', icon: Ban },
  unavailable: { fill: 'line', ink: 'white', icon: CalendarOff },
};
