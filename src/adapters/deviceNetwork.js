import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address on iOS. This runs at import, because that polling cannot
// be stopped once another subscriber, such as Bugsnag, has started NetInfo with its defaults.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `subscribe(listener)` calls `listener(isConnected)` and returns the function that unsubscribes. */
export const deviceNetwork = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
