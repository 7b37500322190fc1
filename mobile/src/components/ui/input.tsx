import { createContext, useContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColours } from '@/theme';
import { radii } from '@/theme/tokens';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A native sheet swaps in a box that lifts it above the keyboard. */
export const InputKind = createContext({ Box: TextInput });

/** The bare box. */
export function Input({ label, invalid, style, ...rest }: InputProps) {
  const colours = useColours();
  const { Box } = useContext(InputKind);
  return (
    <Box
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colours.quiet}
      style={[
        {
          minHeight: 48,
          paddingHorizontal: 14,
          paddingVertical: 12,
          borderRadius: radii.input,
          borderWidth: 1,
          borderColor: invalid ? colours.bad : colours.edge,
          backgroundColor: colours.card,
          color: colours.ink,
          fontSize: 16,
        },
        style,
      ]}
      {...rest}
    />
  );
}
