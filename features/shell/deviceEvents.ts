import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

/** Tells the query cache when the app returns to the foreground and when the network does. */
export function watchDevice(): void {
  focusManager.setEventListener((setFocused) => {
    // iOS is "inactive" under a permission prompt, which is not leaving the app.
    const listener = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => listener.remove();
  });
  focusManager.setFocused(AppState.currentState !== 'background');

  onlineManager.setEventListener((setOnline) => {
    let heard = false;
    const listener = addNetworkStateListener(({ isConnected }) => {
      heard = true;
      setOnline(isConnected !== false);
    });
    // Android sends no event to an app that starts without a network.
    getNetworkStateAsync().then(
      ({ isConnected }) => heard || setOnline(isConnected !== false),
      () => undefined,
    );
    return () => listener.remove();
  });
}
