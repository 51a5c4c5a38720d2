import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo's own probe asks a host on the internet, which a plant network may never reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A link is only a hint to try the server: being online means that it answers. */
export function onLinkChange(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

export function onForegroundChange(listener: (active: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is `inactive` during a Face ID prompt or an NFC read, when the user has not left.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
