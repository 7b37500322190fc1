import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Field, Hint, type FieldProps } from '@/components/ui/field';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useSubmit } from './form-frame';

const exact = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const KEYBOARDS = {
  words: {},
  exact,
  number: { inputMode: 'numeric' },
  time: { ...exact, keyboardType: 'numbers-and-punctuation' },
  address: { ...exact, inputMode: 'url' },
  email: { ...exact, inputMode: 'email', autoComplete: 'email' },
  password: { ...exact, secureTextEntry: true, autoComplete: 'current-password' },
  // Also for a calendar's secret, which a browser must not fill with the administrator's password.
  newPassword: { ...exact, secureTextEntry: true, autoComplete: 'new-password' },
  pin: { inputMode: 'numeric', autoComplete: 'off' },
} satisfies Record<string, Partial<TextFieldProps>>;

export interface TextControlProps extends TextFieldProps {
  name: string;
  kind?: keyof typeof KEYBOARDS;
}

export function TextControl({ name, kind = 'words', ...rest }: TextControlProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const submit = useSubmit();
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={rest.multiline ? undefined : submit}
      error={fieldState.error?.message}
      {...KEYBOARDS[kind]}
      {...rest}
    />
  );
}

interface ChoiceProps<Value> extends FieldProps {
  name: string;
  options: readonly { value: Value; label: string }[];
}

/** One of a few options, or any number of them if the field's value is an array. */
export function ChoiceControl<Value>({ name, options, ...rest }: ChoiceProps<Value>) {
  const { field, fieldState } = useController({ name });
  const several = Array.isArray(field.value);
  const chosen: Value[] = several ? field.value : [field.value];
  const toggled = (value: Value) =>
    options
      .map((option) => option.value)
      .filter((each) => chosen.includes(each) !== (each === value));
  return (
    <Field error={fieldState.error?.message} {...rest}>
      <View
        role={several ? 'group' : 'radiogroup'}
        aria-label={rest.label}
        className="flex-row flex-wrap gap-2"
      >
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role={several ? 'checkbox' : 'radio'}
            label={label}
            selected={chosen.includes(value)}
            onPress={() => field.onChange(several ? toggled(value) : value)}
          />
        ))}
      </View>
    </Field>
  );
}

interface PairProps {
  wideFirst?: boolean;
  hint?: string;
  children: [ReactNode, ReactNode];
}

/** Two short fields side by side. */
export function FieldPair({ wideFirst, hint, children }: PairProps) {
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <View style={{ flex: wideFirst ? 2 : 1 }}>{children[0]}</View>
        <View style={{ flex: 1 }}>{children[1]}</View>
      </View>
      {hint !== undefined && <Hint>{hint}</Hint>}
    </View>
  );
}
