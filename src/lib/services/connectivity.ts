import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls listener with the current state and on each change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    // NetInfo probes a Google address unless it is given another.
    reachabilityUrl: `${apiUrl}/health`,
    // Android's own result is false on a VPN without a bandwidth estimate, and on a local network.
    useNativeReachability: false,
  });
  return {
    // null means not determined yet, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
