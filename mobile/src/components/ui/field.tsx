import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }) {
  const note = error ?? hint;
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {note !== undefined && (
        <Text
          key={error ? 'error' : 'hint'}
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'bad' : 'quiet'}
          className="leading-[19px]"
        >
          {note}
        </Text>
      )}
    </View>
  );
}
