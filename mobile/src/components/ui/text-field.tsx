import { useId } from 'react';
import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

export type TextFieldProps = FieldProps & Omit<InputProps, 'invalid'>;

export function TextField({ hint, error, ...input }: TextFieldProps) {
  const noteId = useId();
  return (
    <Field label={input.label} hint={hint} error={error} noteId={noteId}>
      <Input invalid={Boolean(error)} aria-describedby={(error ?? hint) && noteId} {...input} />
    </Field>
  );
}
