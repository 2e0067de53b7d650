import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/Components/Common/ErrorBoundary';
import { ToastHost } from '@/Components/Common/ToastHost';
import { AdaptersContext } from '@/hooks/useAdapters';
import { JoinLinkContext, useJoinLinkListener } from '@/hooks/useJoinLink';
import { SessionContext } from '@/hooks/useSession';
import { createSessionStore } from '@/stores/sessionStore';
import { FONT_ASSETS } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { AccountProvider } from './AccountProvider';
import { AnonymousProvider } from './AnonymousProvider';
import { RootNavigator } from './navigation/RootNavigator';

// RootNavigator hides the splash screen once there is a screen to show.
SplashScreen.preventAutoHideAsync();

function SessionRoot({ adapters }) {
  const [sessionStore] = useState(() => createSessionStore(adapters));
  const { isRestored, session } = useStore(sessionStore);
  const joinLink = useJoinLinkListener(session?.user.role);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });

  useEffect(() => {
    sessionStore.getState().restoreSession();
  }, [sessionStore]);

  if (!isRestored || !(areFontsLoaded || fontError)) return null;
  const Provider = session ? AccountProvider : AnonymousProvider;
  return (
    <SessionContext value={sessionStore}>
      <Provider key={session?.token}>
        <JoinLinkContext value={joinLink}>
          <RootNavigator role={session?.user.role} />
        </JoinLinkContext>
      </Provider>
    </SessionContext>
  );
}

/** `adapters` holds everything that touches the device. Each entry point passes its own. */
export function App({ adapters }) {
  const { background } = useColors();

  function handleError(error) {
    SplashScreen.hide();
    adapters.crashReporter.reportError(error);
  }

  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <ErrorBoundary onError={handleError}>
            <SessionRoot adapters={adapters} />
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
