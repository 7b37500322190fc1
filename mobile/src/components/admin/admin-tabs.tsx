import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Settings from 'lucide-react-native/icons/settings';
import Tablet from 'lucide-react-native/icons/tablet';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWarmSheets } from '@/hooks/use-warm-sheets';
import { Acknowledgement } from './acknowledgement';
import { WithOrganisation } from './organisation';

const TABS = [
  { name: 'rooms', label: 'Rooms', icon: DoorOpen },
  { name: 'devices', label: 'Devices', icon: Tablet },
  { name: 'reports', label: 'Reports', icon: ChartColumn },
  { name: 'settings', label: 'Settings', icon: Settings },
];

function TabStrip({ state, navigation, insets }: BottomTabBarProps) {
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      className="border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-[560px] flex-row self-center">
        {TABS.map(({ name, label, icon }) => {
          const tone = name === current ? 'accent-ink' : 'quiet';
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={name === current}
              onPress={() => navigation.navigate(name)}
              className="min-h-[60px] flex-1 items-center justify-center gap-1 py-2"
            >
              <Icon glyph={icon} size={24} tone={tone} />
              <Text
                variant="custom"
                tone={tone}
                maxFontSizeMultiplier={1.4}
                className={`text-[12px] ${name === current ? 'font-bold' : 'font-medium'}`}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function AdminTabs() {
  useWarmSheets();
  return (
    <WithOrganisation>
      <Tabs tabBar={(props) => <TabStrip {...props} />} screenOptions={{ headerShown: false }}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <Acknowledgement />
    </WithOrganisation>
  );
}
