import { useWindowDimensions } from 'react-native';

/** The door is drawn for this screen, in either orientation, and scaled to any other. */
const LONG_SIDE = 1024;
const SHORT_SIDE = 640;
export const TOUCH_TARGET = 64;

export function useDoorLayout() {
  const { width, height } = useWindowDimensions();
  const portrait = height > width;
  const scale = Math.min(Math.max(width, height) / LONG_SIDE, Math.min(width, height) / SHORT_SIDE);
  const px = (size: number, least = 0) => Math.max(least, Math.round(size * scale));
  const margin = px(20, 12);
  const gap = px(14, 8);
  const sideWidth = px(252, 184);
  return {
    portrait,
    /** A phone held upright. */
    narrow: width < 500,
    /** A phone on its side. */
    short: height < 500,
    px,
    margin,
    gap,
    sideWidth,
    bandWidth: width - 2 * margin - (portrait ? 0 : sideWidth + gap),
    bandPadding: px(32, 16),
    radius: px(24, 16),
  };
}
