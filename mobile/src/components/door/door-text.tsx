import { memo } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { palettes, type ColourName } from '@/theme/tokens';

interface Props extends TextProps {
  size: number;
  weight?: TextStyle['fontWeight'];
  tone?: ColourName;
  /** 0 for as many as it needs. */
  lines?: number;
}

/** The door's type is sized for its screen, and already large, so it grows only a little more. */
export const DoorText = memo(function DoorText({
  size,
  weight = '400',
  tone = 'ink',
  lines = 1,
  style,
  ...rest
}: Props) {
  const letterSpacing = size >= 32 ? -size / 50 : 0;
  return (
    <Text
      numberOfLines={lines || undefined}
      maxFontSizeMultiplier={1.15}
      style={[
        { fontSize: size, lineHeight: Math.round(size * 1.25), fontWeight: weight, letterSpacing },
        { color: palettes.dark[tone], fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
});

/** The small capitals that name a panel. */
export function PanelLabel({ size, children }: { size: number; children: string }) {
  return (
    <DoorText
      role="heading"
      aria-level={2}
      size={size}
      weight="700"
      tone="quiet"
      className="shrink-0 uppercase"
      style={{ letterSpacing: size / 12 }}
    >
      {children}
    </DoorText>
  );
}
