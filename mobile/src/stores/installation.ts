import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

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
