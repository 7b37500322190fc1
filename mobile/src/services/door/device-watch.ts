import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { serverAddress } from '../server';
import type { Door } from './engine';

const AWAKE_TAG = 'door';
// A browser has no wake lock on a plain-HTTP address, and the door must run there all the same.
const ignore = () => {};

/** Tells the door of the network and the foreground, and keeps the screen on. Returns the undo. */
export function watchDevice(door: Door): () => void {
  // Left alone, netinfo probes a Google host. The door's own polls show whether its server answers.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress()}/health`,
    useNativeReachability: false,
    reachabilityShouldRun: () => false,
  });
  let connected = true;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === connected) return;
    connected = isConnected;
    door.networkChanged(connected);
  });

  function follow(appState: string) {
    const visible = appState !== 'background';
    door.store.setState({ visible });
    // A browser drops the lock whenever the page is hidden.
    if (visible) activateKeepAwakeAsync(AWAKE_TAG).catch(ignore);
  }
  follow(AppState.currentState);
  const appStates = AppState.addEventListener('change', follow);

  return () => {
    stopNetInfo();
    appStates.remove();
    deactivateKeepAwake(AWAKE_TAG).catch(ignore);
  };
}
