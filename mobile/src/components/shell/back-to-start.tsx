import { router } from 'expo-router';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { useInstallation } from '@/stores/installation';

/** The native app's way back to its first-launch choices. A browser has its address bar. */
export function BackToStart() {
  if (Platform.OS === 'web') return null;
  const startOver = () => {
    useInstallation.setState({ role: null });
    router.replace('/');
  };
  return <Button kind="quiet" label="Change server or role" onPress={startOver} />;
}
