import { useEffect, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { LoadingState } from '@/components/ui/states';

// One import for the whole area: Metro moves what two lazy parts share into the door's download.
const importArea = () => import('@/components/admin/area');
type Area = Awaited<ReturnType<typeof importArea>>;

const NOT_DOWNLOADED = 'The admin area could not be downloaded. Check the connection.';

// Not `lazy`: once Suspense has shown its fallback, React holds the content back for 300 ms.
const useDownload = create<{ area?: Area; error?: Error }>(() => ({}));

function download() {
  importArea().then(
    (area) => useDownload.setState({ area }),
    (cause) => useDownload.setState({ error: new Error(NOT_DOWNLOADED, { cause }) }),
  );
}

// It then arrives while the router is starting.
if (Platform.OS === 'web' && window.location.pathname.startsWith('/admin')) download();

/** A screen of the admin area, which the web app fetches on demand. */
export function adminScreen(name: keyof Area): ComponentType {
  return function AdminScreen() {
    const { area, error } = useDownload();
    useEffect(() => {
      if (!area) download();
    }, [area]);
    if (error) throw error;
    const Screen = area?.[name];
    return Screen ? <Screen /> : <LoadingState label="Loading" />;
  };
}
