import { View } from 'react-native';
import { Button } from './button';
import { Notice } from './notice';
import { Text } from './text';

interface Props {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A sheet's content that asks before something that cannot be undone. */
export function Question({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  busy,
  error,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <>
      <Text tone="quiet" className="leading-6">
        {message}
      </Text>
      <Notice>{error?.message}</Notice>
      <View className="flex-row gap-3">
        <Button kind="secondary" label={cancelLabel} onPress={onCancel} className="flex-1" />
        <Button
          kind="danger"
          label={confirmLabel}
          busy={busy}
          onPress={() => onConfirm()}
          className="flex-1"
        />
      </View>
    </>
  );
}
