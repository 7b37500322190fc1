import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends TouchableProps {
  selected?: boolean;
  icon?: Glyph;
  trailingIcon?: Glyph;
}

/** A button, or with `role` 'radio' or 'checkbox', a choice. */
export function Chip({
  selected = false,
  icon,
  trailingIcon,
  role = 'button',
  className = '',
  ...rest
}: Props) {
  const tone = selected ? 'accent-ink' : 'ink';
  const surface = selected ? 'border-accent-ink bg-accent-soft' : 'border-line bg-card';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-2 rounded-full border px-4 ${surface} ${className}`}
      {...rest}
    >
      {icon && <Icon glyph={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {rest.label}
      </Text>
      {trailingIcon && <Icon glyph={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}
