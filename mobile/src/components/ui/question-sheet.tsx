import { View } from 'react-native';
import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function QuestionSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  busy,
  error,
  onConfirm,
  onClose,
}: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="quiet" className="leading-6">
        {message}
      </Text>
      <Notice>{error?.message}</Notice>
      <View className="flex-row gap-3">
        <Button kind="secondary" label={cancelLabel} onPress={onClose} className="flex-1" />
        <Button
          kind="danger"
          label={confirmLabel}
          busy={busy}
          onPress={() => onConfirm()}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
