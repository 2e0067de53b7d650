import NetInfo from '@react-native-community/netinfo';

/** `subscribe(listener)` calls `listener(isConnected)` and returns the function that unsubscribes. */
export function createDeviceNetwork(apiUrl) {
  // The default reachability check calls a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 200,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
