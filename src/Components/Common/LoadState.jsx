import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '@/services/apiClient';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { getErrorMessage } from '@/utils/getErrorMessage';

import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Stack';

function Spinner({ onRetry }) {
  const colors = useColors();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (isSlow) return undefined;
    const timer = setTimeout(() => setIsSlow(true), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function retryLoad() {
    setIsSlow(false);
    onRetry();
  }

  return (
    <Column gap="lg" isCentered style={styles.spinner}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        accessible
        accessibilityLabel="Loading"
      />
      {isSlow && (
        <AppText color="textMuted" isCentered>
          This is taking longer than usual.
        </AppText>
      )}
      {isSlow && <Button label="Retry" variant="secondary" onPress={retryLoad} />}
    </Column>
  );
}

/** Takes the place of data that is not here yet: a spinner, or the `error` with Retry. */
export function LoadState({ error, onRetry }) {
  if (!error) return <Spinner onRetry={onRetry} />;
  const title = error.code === 'network_error' ? 'You’re offline' : 'This didn’t load';
  return (
    <EmptyState
      illustration="error"
      title={title}
      message={getErrorMessage(error)}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}

/** Renders `children(data)` once `query` has data, cached or fresh, and its `LoadState` before. */
export function QueryState({ query, children }) {
  const queryClient = useQueryClient();
  if (query.data !== undefined) return children(query.data);

  // `refetch` joins a first fetch that is in flight, and a query's result does not expose its key,
  // so every first fetch on screen is restarted.
  function retryQuery() {
    queryClient.resetQueries({
      type: 'active',
      fetchStatus: 'fetching',
      predicate: ({ state }) => state.data === undefined,
    });
    query.refetch();
  }

  return <LoadState error={query.isFetching ? null : query.error} onRetry={retryQuery} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxxl },
});
