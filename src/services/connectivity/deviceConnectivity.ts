import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './Connectivity';

export function createDeviceConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The default probe and Android's own both call a third-party host, which a network may block.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/api/v1/ping`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const wasOnline = isOnline;
    // Both are null while unknown.
    isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach((listener) => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
