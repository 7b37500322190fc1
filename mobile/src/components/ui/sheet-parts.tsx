import {
  BottomSheetFooter,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';

// The library remounts a part whose component changes, so the parts get their values from here.
export const SheetParts = createContext({
  title: '',
  large: false,
  footer: null as ReactNode,
  dismiss: () => {},
  onFooterHeight: (_height: number) => {},
});

export function Backdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const { dismiss } = useContext(SheetParts);
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <View
        className="flex-1 bg-slate-950/60"
        onStartShouldSetResponder={() => true}
        onResponderRelease={dismiss}
      />
    </Animated.View>
  );
}

export function Header() {
  const { title, large, dismiss } = useContext(SheetParts);
  return (
    <View className="pt-2">
      <View className="h-1 w-10 self-center rounded-full bg-line" />
      <View className={`flex-row items-center gap-2 pb-1 pr-2 ${large ? 'pl-7' : 'pl-5'}`}>
        <Text
          role="heading"
          aria-level={2}
          variant={large ? 'title' : 'heading'}
          numberOfLines={2}
          className="flex-1"
        >
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={dismiss} className={large ? 'h-16 w-16' : ''} />
      </View>
    </View>
  );
}

export function Footer({ animatedFooterPosition }: BottomSheetFooterProps) {
  const { footer, onFooterHeight } = useContext(SheetParts);
  const { bottom } = useSafeAreaInsets();
  if (!footer) return null;
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <View
        className="gap-3 border-t border-line bg-card px-5 pt-3"
        style={{ paddingBottom: bottom + 16 }}
        onLayout={({ nativeEvent }) => onFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
}
