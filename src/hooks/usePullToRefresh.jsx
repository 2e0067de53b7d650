import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useColors } from '@/theme/useColors';

/** Returns the `refreshControl` of a scroll view, or undefined without `onRefresh`. */
export function usePullToRefresh(onRefresh) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.cardBackground}
    />
  );
}
