import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { TOUCH_TARGET, useDoorLayout } from '@/hooks/door/use-door-layout';
import { useColours } from '@/theme';
import type { ColourName } from '@/theme/tokens';
import { DoorText } from './door-text';

interface Props {
  label: string;
  /** What a screen reader says, if the label alone is not enough. */
  spoken?: string;
  icon?: Glyph;
  /** With no fill it is drawn as an outline. */
  fill?: ColourName;
  ink?: ColourName;
  /** The band's buttons grow with the screen. */
  large?: boolean;
  grow?: boolean;
  disabled?: boolean;
  /** Takes no press for now, without looking disabled. */
  held?: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function DoorButton({ label, spoken, icon, fill, ink = 'white', ...props }: Props) {
  const { large, grow, disabled, held, busy, onPress } = props;
  const { px, narrow } = useDoorLayout();
  const colours = useColours();
  const size = large ? px(26, 18) : narrow ? 18 : 22;
  return (
    <Touchable
      label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled || held || busy}
      onPress={() => onPress()}
      className="flex-row items-center justify-center rounded-full border-2"
      style={{
        minHeight: large ? px(76, TOUCH_TARGET) : TOUCH_TARGET,
        paddingHorizontal: narrow ? 16 : size * 1.3,
        gap: size * 0.45,
        flexGrow: grow ? 1 : 0,
        backgroundColor: fill && colours[fill],
        borderColor: colours[fill ?? ink],
        opacity: disabled ? 0.5 : 1,
      }}
    >
      {busy && <ActivityIndicator aria-hidden size={size} color={colours[ink]} />}
      {icon && !busy && <Icon glyph={icon} size={size * 1.1} tone={ink} />}
      <DoorText size={size} weight="700" tone={ink}>
        {label}
      </DoorText>
    </Touchable>
  );
}
