import { Stack } from 'expo-router/stack';
import { StatusBar } from 'expo-status-bar';
import { Platform, View } from 'react-native';
import { useInstallation } from '@/stores/installation';
import { ThemeScope, useColours } from '@/theme';

export const useStackOptions = () =>
  ({
    headerShown: false,
    animation: 'none',
    contentStyle: { backgroundColor: useColours().page },
  }) as const;

export function AppRoot() {
  const { known, address } = useInstallation();
  const options = useStackOptions();
  return (
    <View style={{ flex: 1, ...options.contentStyle }}>
      <ThemeScope>
        <StatusBar style="auto" />
        {known && (
          <Stack screenOptions={options}>
            <Stack.Screen name="index" />
            <Stack.Protected guard={Platform.OS === 'web' || address !== null}>
              <Stack.Screen name="door" />
              <Stack.Screen name="admin" />
            </Stack.Protected>
          </Stack>
        )}
      </ThemeScope>
    </View>
  );
}
