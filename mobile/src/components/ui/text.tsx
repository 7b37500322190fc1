import { Text as NativeText, type TextProps } from 'react-native';
import { useColours } from '@/theme';
import type { ColourName } from '@/theme/tokens';

const VARIANTS = {
  title: 'text-[28px] font-bold tracking-tight',
  heading: 'text-[20px] font-bold',
  subheading: 'text-[17px] font-semibold',
  body: 'text-[16px]',
  label: 'text-[15px] font-medium',
  caption: 'text-[14px]',
  small: 'text-[13px] font-medium',
  /** Sets no size or weight, so that `className` or `style` can. */
  custom: '',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: ColourName;
}

export function Text({ variant = 'body', tone = 'ink', className = '', style, ...rest }: Props) {
  const color = useColours()[tone];
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color, fontVariant: ['tabular-nums'] }, style]}
      {...rest}
    />
  );
}
