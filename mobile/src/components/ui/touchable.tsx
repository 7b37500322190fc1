import { useState } from 'react';
import { Platform, Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { durations } from '@/theme/tokens';

const eased = Platform.select<object>({
  web: { transitionProperty: 'transform, opacity', transitionDuration: `${durations.press}ms` },
});

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: ViewStyle;
}

export function Touchable({ label, style, onPressIn, onPressOut, ...rest }: TouchableProps) {
  const [pressed, setPressed] = useState(false);
  const scale = useReducedMotion() ? 1 : 0.98;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={(event) => {
        setPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setPressed(false);
        onPressOut?.(event);
      }}
      style={[eased, style, pressed && { opacity: 0.8, transform: [{ scale }] }]}
      {...rest}
    />
  );
}
