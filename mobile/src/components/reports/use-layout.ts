import { useWindowDimensions } from 'react-native';

/** Large text needs the room of a smaller screen. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return { isPhone: width / fontScale < 700, isWide: width / fontScale >= 1080 };
}
