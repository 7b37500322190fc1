import type { OrganisationSettings } from '@doorplate/core';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/hooks/use-settings';
import { Loaded } from './loaded';

const Organisation = createContext<OrganisationSettings | null>(null);

/** Holds the tabs back until the settings are here, since every time on them needs the zone. */
export function WithOrganisation({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1 bg-page">
      <Loaded query={useSettings()} what="the admin area">
        {(settings) => <Organisation value={settings}>{children}</Organisation>}
      </Loaded>
    </View>
  );
}

export function useOrganisation(): OrganisationSettings {
  const settings = useContext(Organisation);
  if (!settings) throw new Error('Only the admin tabs have an organisation');
  return settings;
}
