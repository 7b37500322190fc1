import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useColours } from '@/theme';
import type { ColourName } from '@/theme/tokens';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: ColourName;
}

/** Always beside words that say the same, so screen readers skip it. */
export const Icon = memo(function Icon({ glyph: Shape, size = 20, tone = 'ink' }: Props) {
  return <Shape aria-hidden size={size} color={useColours()[tone]} style={{ flexShrink: 0 }} />;
});
