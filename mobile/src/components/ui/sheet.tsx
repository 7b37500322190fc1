import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useRef, type ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope, useColours } from '@/theme';
import { durations, radii } from '@/theme/tokens';
import { IconButton } from './button';
import { Text } from './text';

const SLIDE = { duration: durations.sheet, easing: Easing.out(Easing.cubic) };

// The library remounts a part whose component changes, so the parts get their values from here.
const SheetParts = createContext({
  title: '',
  large: false,
  footer: null as ReactNode,
  dismiss: () => {},
});

function Backdrop({ animatedIndex }: BottomSheetBackdropProps) {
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

function Header() {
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

function Footer({ animatedFooterPosition }: BottomSheetFooterProps) {
  const { footer } = useContext(SheetParts);
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      {footer ? (
        <View className="gap-3 bg-card px-5 pt-3" style={{ paddingBottom: bottom + 20 }}>
          {footer}
        </View>
      ) : (
        <View style={{ height: bottom + 12 }} />
      )}
    </BottomSheetFooter>
  );
}

interface SheetProps {
  title: string;
  onClose: () => void;
  /** If given, it is called in place of closing, as when typed text would be lost. */
  onCloseAttempt?: () => void;
  /** Called at every touch inside it. */
  onTouch?: () => void;
  /** The door's size: wider, with larger type and targets. */
  large?: boolean;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. Show one at a time: iOS mishandles stacked modals. */
export function Sheet({
  title,
  onClose,
  onCloseAttempt,
  onTouch,
  large = false,
  footer,
  children,
}: SheetProps) {
  const sheet = useRef<BottomSheet>(null);
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const dismiss = onCloseAttempt ?? (() => sheet.current?.close());
  const noticeTouch = () => {
    onTouch?.();
    return false;
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={dismiss}
    >
      <GestureHandlerRootView style={{ flex: 1 }} onStartShouldSetResponderCapture={noticeTouch}>
        <ThemeScope>
          <SheetParts value={{ title, large, footer, dismiss }}>
            <BottomSheet
              ref={sheet}
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              animationConfigs={SLIDE}
              topInset={insets.top + 16}
              enablePanDownToClose={!onCloseAttempt}
              enableContentPanningGesture={false}
              enableOverDrag={false}
              keyboardBlurBehavior="restore"
              onClose={onClose}
              backdropComponent={Backdrop}
              handleComponent={Header}
              footerComponent={Footer}
              backgroundComponent={null}
              style={{
                marginHorizontal: Math.max(0, (width - (large ? 720 : 560)) / 2),
                backgroundColor: colours.card,
                borderTopLeftRadius: radii.sheet,
                borderTopRightRadius: radii.sheet,
              }}
            >
              <BottomSheetScrollView
                enableFooterMarginAdjustment
                keyboardShouldPersistTaps="handled"
              >
                <View className={`gap-4 pb-3 pt-2 ${large ? 'px-7' : 'px-5'}`}>{children}</View>
              </BottomSheetScrollView>
            </BottomSheet>
          </SheetParts>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
