import { API_PREFIX } from '@dms/domain/core';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Online means that our own server answers: a shop's Wi-Fi is often up with nothing behind it. */
export function watchNetwork(server: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${server}${API_PREFIX}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const focus = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  return () => {
    stop();
    focus.remove();
  };
}
