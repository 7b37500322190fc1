import { ActivityIndicator, View } from 'react-native';
import { useColours } from '@/theme';
import { shadows } from '@/theme/tokens';
import { AccentFill } from './accent-fill';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { surface: '', tone: 'night' },
  secondary: { surface: 'border border-line bg-card', tone: 'ink' },
  quiet: { surface: '', tone: 'accent-ink' },
  caution: { surface: 'border border-line bg-card', tone: 'bad' },
  danger: { surface: 'bg-busy', tone: 'white' },
} as const;

interface Props extends TouchableProps {
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({ kind = 'primary', icon, busy, className = '', onPress, ...rest }: Props) {
  const { surface, tone } = KINDS[kind];
  const colours = useColours();
  return (
    <Touchable
      aria-busy={busy}
      onPress={(event) => busy || onPress?.(event)}
      className={`min-h-11 justify-center rounded-full px-5 py-2.5 ${surface} ${className}`}
      style={{
        boxShadow: kind === 'primary' ? shadows.accent : undefined,
        opacity: rest.disabled ? 0.45 : 1,
      }}
      {...rest}
    >
      {kind === 'primary' && <AccentFill radius={999} />}
      <View className="flex-row items-center justify-center gap-2">
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={colours[tone]} />
        ) : (
          icon && <Icon glyph={icon} size={18} tone={tone} />
        )}
        <Text variant="custom" tone={tone} className="shrink text-center text-[15px] font-semibold">
          {rest.label}
        </Text>
      </View>
    </Touchable>
  );
}

export function IconButton({ icon, className = '', ...rest }: TouchableProps & { icon: Glyph }) {
  return (
    <Touchable
      className={`min-h-11 min-w-11 items-center justify-center rounded-full ${className}`}
      {...rest}
    >
      <Icon glyph={icon} size={22} tone="quiet" />
    </Touchable>
  );
}
