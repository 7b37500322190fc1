import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSignIn } from '@/stores/sign-in';

/** Keeps a changed form through the end of a sign-in, and has a browser ask before it unloads. */
export function useUnsavedGuard(dirty: boolean) {
  useEffect(() => {
    if (!dirty) return;
    useSignIn.setState({ unsaved: true });
    return () => useSignIn.setState({ unsaved: false });
  }, [dirty]);

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
}
