import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router/stack';
import { useEffect } from 'react';
import { queryClient } from '@/services/query-client';
import { restoreSignIn, useSignIn } from '@/stores/sign-in';
import { useColours } from '@/theme';

export function AdminLayout() {
  const { known, token } = useSignIn();
  const backgroundColor = useColours().page;
  useEffect(() => void restoreSignIn(), []);
  if (!known) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <Stack
        screenOptions={{ headerShown: false, animation: 'none', contentStyle: { backgroundColor } }}
      >
        <Stack.Protected guard={token !== null}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
      </Stack>
    </QueryClientProvider>
  );
}
