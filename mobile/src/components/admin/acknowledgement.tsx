import { SECOND } from '@doorplate/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { buzzForSuccess } from '@/services/haptics';

const useLatest = create<{ shown: { message: string } | null }>(() => ({ shown: null }));

/** Says for a moment that something was done. */
export function acknowledge(message: string) {
  useLatest.setState({ shown: { message } });
  AccessibilityInfo.announceForAccessibility(message);
  buzzForSuccess();
}

export function Acknowledgement() {
  const { shown } = useLatest();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useLatest.setState({ shown: null }), 4 * SECOND);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-5 items-center"
      style={{ bottom: bottom + 80 }}
    >
      {shown && (
        <View className="max-w-full flex-row items-center gap-2 rounded-sheet bg-ink px-4 py-3">
          <Icon glyph={CircleCheck} size={18} tone="page" />
          <Text variant="label" tone="page" className="shrink">
            {shown.message}
          </Text>
        </View>
      )}
    </View>
  );
}
