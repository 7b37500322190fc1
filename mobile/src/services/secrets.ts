import * as SecureStore from 'expo-secure-store';

// A door that restarts behind a lock screen must still read its secret. No backup carries it away.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secret = (key: string) => ({
  read: () => SecureStore.getItemAsync(key, options),
  write: (value: string) => SecureStore.setItemAsync(key, value, options),
  clear: () => SecureStore.deleteItemAsync(key, options),
});

export const deviceSecret = secret('doorplate.device-secret');
export const adminToken = secret('doorplate.admin-token');
