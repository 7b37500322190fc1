import { SECOND } from '@doorplate/core';
import { QueryClient } from '@tanstack/react-query';
import { showsTabs, useSignIn } from '@/stores/sign-in';

// A server on the LAN can answer while the browser calls itself offline.
const networkMode = 'always';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode, retry: false, staleTime: 2 * SECOND },
    mutations: { networkMode },
  },
});

useSignIn.subscribe((state, before) => {
  if (showsTabs(before) && !showsTabs(state)) queryClient.clear();
});

/** For a call that waits on the groupware, or on other slow work. */
export const LONG_TIMEOUT_MS = 70 * SECOND;

/** Marks every list stale, since most changes show in several tabs. */
export async function refreshLists(): Promise<void> {
  void queryClient.invalidateQueries({ refetchType: 'none' });
  await Promise.all(
    ['rooms', 'devices', 'settings', 'calendar', 'administrators'].map((list) =>
      queryClient.refetchQueries({ queryKey: [list], type: 'active' }),
    ),
  );
}

export async function thenRefresh<Reply>(change: Promise<Reply>): Promise<Reply> {
  const reply = await change;
  await refreshLists();
  return reply;
}
