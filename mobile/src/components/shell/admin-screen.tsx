import { lazy, Suspense, type ComponentType } from 'react';
import { LoadingState } from '@/components/ui/states';

// One import for the whole area: Metro moves what two lazy parts share into the door's download.
const loadArea = () => import('@/components/admin/area');
type Area = Awaited<ReturnType<typeof loadArea>>;
let loaded: Area | undefined;

/** A screen of the admin area, which the web app fetches on demand. */
export function adminScreen(name: keyof Area): ComponentType {
  const Pending = lazy<ComponentType>(async () => {
    loaded = await loadArea();
    return { default: loaded[name] };
  });
  let Screen: ComponentType | undefined;
  return function AdminScreen() {
    // Once the area is here, a tab opens without suspending.
    Screen ??= loaded?.[name] ?? Pending;
    return (
      <Suspense fallback={<LoadingState label="Loading" />}>
        <Screen />
      </Suspense>
    );
  };
}
