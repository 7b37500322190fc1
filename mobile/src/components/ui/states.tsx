import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColours } from '@/theme';
import { Button } from './button';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

const centred = 'grow items-center justify-center gap-3 px-5 py-10';

export function LoadingState({ label }: { label: string }) {
  return (
    <View className={centred}>
      <ActivityIndicator aria-label={label} size="large" color={useColours().accent} />
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
    </View>
  );
}

interface EmptyProps {
  icon: Glyph;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyProps) {
  return (
    <View className={centred}>
      <View className="mb-1 h-[72px] w-[72px] items-center justify-center rounded-sheet border border-line bg-card">
        <Icon glyph={icon} size={32} tone="accent-ink" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="quiet" className="mb-2 max-w-sm text-center leading-6">
        {message}
      </Text>
      {children}
    </View>
  );
}

export function ErrorState({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: Error;
  onRetry: () => void;
}) {
  return (
    <EmptyState icon={CloudAlert} title={title} message={error.message}>
      <Button kind="secondary" icon={RefreshCw} label="Try again" onPress={() => onRetry()} />
    </EmptyState>
  );
}
