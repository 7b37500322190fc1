const secret = (storage: Storage, key: string) => ({
  read: async () => storage.getItem(key),
  write: async (value: string) => storage.setItem(key, value),
  clear: async () => storage.removeItem(key),
});

export const deviceSecret = secret(localStorage, 'doorplate.device-secret');
/** Lasts only as long as the tab, since a door tablet's browser is open to passers-by. */
export const adminToken = secret(sessionStorage, 'doorplate.admin-token');
