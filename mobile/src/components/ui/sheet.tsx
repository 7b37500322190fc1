// A bare import runs at once on the web, which `useWarmSheets` relies on.
import '@gorhom/bottom-sheet';
import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Modal, Platform, TextInput, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope, useColours } from '@/theme';
import { durations, radii } from '@/theme/tokens';
import { InputKind } from './input';
import { Backdrop, Footer, Header, SheetParts } from './sheet-parts';

const SLIDE = { duration: durations.sheet, easing: Easing.out(Easing.cubic) };

// A browser scrolls even hidden overflow to reach a focused field, which would shift the sheet.
// So on the web the library hides nothing (`detached`), and this frame clips. The frame also takes
// the first focus, which keeps the keyboard down until a field is tapped.
const onWeb = Platform.OS === 'web';
const frame: object = onWeb
  ? { tabIndex: -1, style: { flex: 1, overflow: 'clip', outlineStyle: 'none' } }
  : { style: { flex: 1 } };

// The sheet's own input throws on the web.
const inputKind = {
  Box: onWeb ? TextInput : (BottomSheetTextInput as unknown as typeof TextInput),
};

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
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const [footerHeight, onFooterHeight] = useState(0);
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const dismiss = onCloseAttempt ?? (() => sheet.current?.close());
  const noticeTouch = () => {
    onTouch?.();
    return false;
  };
  // A new title is a new step, which starts at its top.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [title]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={dismiss}
    >
      <GestureHandlerRootView {...frame} onStartShouldSetResponderCapture={noticeTouch}>
        <ThemeScope>
          <SheetParts value={{ title, large, footer, dismiss, onFooterHeight }}>
            <BottomSheet
              ref={sheet}
              detached={onWeb}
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
              <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
                <View
                  className={`gap-4 pt-2 ${large ? 'px-7' : 'px-5'}`}
                  style={{ paddingBottom: 24 + (footer ? footerHeight : insets.bottom) }}
                >
                  <InputKind value={inputKind}>{children}</InputKind>
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </SheetParts>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
