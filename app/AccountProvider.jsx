import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { AccountContext, ApiClientContext } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAdapters';
import { SessionContext } from '@/hooks/useSession';
import { createAccount } from '@/services/createAccount';

/** Starts the signed-in user's account from what is on the device, without waiting for the network. */
export function AccountProvider({ children }) {
  const adapters = useAdapters();
  const sessionStore = use(SessionContext);
  const [{ account, loadError }, setState] = useState({});

  useEffect(() => {
    const newAccount = createAccount({ adapters, sessionStore });
    let isMounted = true;
    newAccount.load().then(
      () => {
        if (!isMounted) return;
        newAccount.start();
        setState({ account: newAccount });
      },
      (error) => setState({ loadError: error }),
    );
    return () => {
      isMounted = false;
      newAccount.stop();
    };
  }, [adapters, sessionStore]);

  useEffect(() => {
    if (!account) return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') account.refresh();
    });
    return () => subscription.remove();
  }, [account]);

  if (loadError) throw loadError;
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <ApiClientContext value={account.apiClient}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </ApiClientContext>
    </AccountContext>
  );
}
