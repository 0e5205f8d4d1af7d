import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '@/src/utils/emitter';

import type { Connectivity } from './Connectivity';

export function createDeviceConnectivity(apiUrl: string): Connectivity {
  const connectivityChanged = createEmitter<boolean>();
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
      connectivityChanged.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe: connectivityChanged.subscribe };
}
