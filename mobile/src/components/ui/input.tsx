import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useColours } from '@/theme';
import { radii } from '@/theme/tokens';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare box. Inside a native sheet it lifts the sheet above the keyboard. */
export function Input({ label, invalid, style, ...rest }: InputProps) {
  const colours = useColours();
  const inSheet = useBottomSheetInternal(true) !== null;
  // The sheet's own input throws on the web.
  const Box =
    inSheet && Platform.OS !== 'web'
      ? (BottomSheetTextInput as unknown as typeof TextInput)
      : TextInput;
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
