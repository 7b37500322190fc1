import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Hint(props: ComponentProps<typeof Text>) {
  return <Text variant="caption" tone="quiet" className="leading-[19px]" {...props} />;
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Hint id={noteId} role="alert" aria-live="polite" tone="bad">
          {error}
        </Hint>
      ) : null}
      {!error && hint ? <Hint id={noteId}>{hint}</Hint> : null}
    </View>
  );
}
