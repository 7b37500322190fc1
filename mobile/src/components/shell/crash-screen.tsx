import type { ErrorBoundaryProps } from 'expo-router';
import { Platform, View } from 'react-native';
import { ErrorState } from '@/components/ui/states';
import { ThemeScope } from '@/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  // Only a reload fetches a part of the web app that failed to download.
  const tryAgain = Platform.OS === 'web' ? () => window.location.reload() : retry;
  return (
    <ThemeScope>
      <View role="main" className="flex-1 bg-page">
        <ErrorState title="Something went wrong" error={error} onRetry={tryAgain} />
      </View>
    </ThemeScope>
  );
}
