import { addEventListener, createURL, getInitialURL } from 'expo-linking';

/** `subscribe(listener)` calls `listener(url)` and returns the function that unsubscribes. */
export const deviceLinks = {
  createUrl: (path) => createURL(path),
  getInitialUrl: getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
