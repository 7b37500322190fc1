import { useIsFocused } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { View } from 'react-native';
import { Page } from '@/components/ui/page';
import { Row, RowGroup } from '@/components/ui/rows';
import { useAdministrators } from '@/hooks/use-account';
import { useCalendar } from '@/hooks/use-calendar';
import { serverAddress } from '@/services/server';
import { PasswordEditor } from '../account/account-editors';
import { AdministratorsGroup } from '../account/administrators-group';
import { SignOutButton } from '../account/sign-out';
import { CalendarGroup } from '../calendar/calendar-group';
import { zoneLabel } from '../forms/time-zone';
import { Loaded } from '../loaded';
import { useOrganisation } from '../organisation';
import { formatDays } from '../wording';
import { DefaultsEditor, HoursEditor, NameEditor, PinEditor, TimeEditor } from './editors';

const EDITORS = {
  name: NameEditor,
  time: TimeEditor,
  hours: HoursEditor,
  defaults: DefaultsEditor,
  pin: PinEditor,
  password: PasswordEditor,
};

const column = 'shrink grow basis-[420px] gap-6';

export function SettingsScreen() {
  const settings = useOrganisation();
  const calendar = useCalendar({ live: useIsFocused() });
  const administrators = useAdministrators();
  const [open, setOpen] = useState<keyof typeof EDITORS>();
  const Editor = open && EDITORS[open];

  return (
    <Page title="Settings">
      <View className="flex-row flex-wrap gap-6">
        <View className={column}>
          <Loaded query={calendar} what="the calendar’s status">
            {(status) => <CalendarGroup calendar={status} now={calendar.dataUpdatedAt} />}
          </Loaded>
          <RowGroup title="Organisation">
            <Row
              icon={Building}
              label="Name"
              detail={settings.name}
              onPress={() => setOpen('name')}
            />
            <Row
              icon={Globe}
              label="Timezone and clock"
              detail={`${zoneLabel(settings.timezone)} · ${settings.clockHours}-hour`}
              onPress={() => setOpen('time')}
            />
            <Row
              icon={Clock}
              label="Working hours"
              detail={`${settings.workStart}–${settings.workEnd} · ${formatDays(settings.workDays)}`}
              onPress={() => setOpen('hours')}
            />
          </RowGroup>
        </View>
        <View className={column}>
          <RowGroup title="Doors">
            <Row
              icon={Hourglass}
              label="Grace and alarm"
              detail={`Release after ${settings.defaultGraceMin} min · alarm with ${settings.defaultAlarmLeadMin} min left`}
              onPress={() => setOpen('defaults')}
            />
            <Row
              icon={LockKeyhole}
              label="Kiosk PIN"
              detail="Unlocks a door tablet"
              onPress={() => setOpen('pin')}
            />
          </RowGroup>
          <Loaded query={administrators} what="the administrators">
            {(list) => <AdministratorsGroup {...list} />}
          </Loaded>
          <RowGroup title="Your account">
            <Row icon={KeyRound} label="Change password" onPress={() => setOpen('password')} />
            <Row icon={Server} label="Server" detail={serverAddress()} />
          </RowGroup>
          <SignOutButton />
        </View>
      </View>
      {Editor && <Editor onClose={() => setOpen(undefined)} />}
    </Page>
  );
}
