import { Platform } from 'react-native';
import { useInstallation } from '@/stores/installation';
import { createHttp } from './http';

/** The page's own origin on the web. On a device, what was entered at first launch. */
export const serverAddress = (): string =>
  Platform.OS === 'web' ? window.location.origin : (useInstallation.getState().address ?? '');

export const http = createHttp(serverAddress);
