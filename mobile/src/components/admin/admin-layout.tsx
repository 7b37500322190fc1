import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { Stack } from 'expo-router/stack';
import { useEffect } from 'react';
import { useStackOptions } from '@/components/shell/app-root';
import { queryClient } from '@/services/query-client';
import { restoreSignIn, showsTabs, useSignIn } from '@/stores/sign-in';

export function AdminStart() {
  const signedIn = useSignIn(({ token }) => token !== null);
  return <Redirect href={signedIn ? '/admin/rooms' : '/admin/sign-in'} />;
}

export function AdminLayout() {
  const known = useSignIn((state) => state.known);
  const admitted = useSignIn(showsTabs);
  const options = useStackOptions();
  useEffect(() => void restoreSignIn(), []);
  if (!known) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={options}>
        <Stack.Protected guard={admitted}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!admitted}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
    </QueryClientProvider>
  );
}
