import { Stack } from 'expo-router/stack';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useInstallation } from '@/stores/installation';
import { ThemeScope, useColours } from '@/theme';

export function AppRoot() {
  const known = useInstallation((installation) => installation.known);
  const backgroundColor = useColours().page;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <ThemeScope>
        <StatusBar style="auto" />
        {known && (
          <Stack
            screenOptions={{
              headerShown: false,
              animation: 'none',
              contentStyle: { backgroundColor },
            }}
          />
        )}
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
