import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports whether the server can be reached, now and on every change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createConnectivity(apiUrl: string): Connectivity {
  // The platforms' own checks poll third-party hosts, which some networks block.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
