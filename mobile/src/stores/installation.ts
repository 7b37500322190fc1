import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceSecret } from '@/services/secrets';
import { forgetSignIn } from './sign-in';

export type Role = 'door' | 'admin';

interface Installation {
  /** False until storage has been read. */
  known: boolean;
  address: string | null;
  role: Role | null;
}

/** What the native app is told at first launch. */
export const useInstallation = create<Installation>()(
  persist((): Installation => ({ known: false, address: null, role: null }), {
    name: 'doorplate.installation',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ address, role }) => ({ address, role }),
    onRehydrateStorage: () => () => {
      useInstallation.setState({ known: true });
    },
  }),
);

/** No credential follows the app to another address, or outlives a reinstall in the keychain. */
export async function moveToServer(address: string): Promise<void> {
  if (address === useInstallation.getState().address) return;
  await Promise.all([deviceSecret.clear(), forgetSignIn()]);
  useInstallation.setState({ address });
}
