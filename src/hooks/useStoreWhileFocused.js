import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/**
 * Like zustand's `useStore`, but a screen that is out of view catches up only when it is focused
 * again. `freezeOnBlur` leaves the screen directly below Quiz rendering after every answer.
 */
export function useStoreWhileFocused(store, selector) {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribeFromStore = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) listener();
      });
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus?.();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
