import { useAccount, useIsOnline } from '@/hooks/useAccount';
import { formatRecentTime } from '@/utils/formatDates';

import { Notice } from './Notice';

/** While offline, says how old the data of `query` is. */
export function OfflineNotice({ query }) {
  const { getNow } = useAccount();
  if (useIsOnline() || query.data === undefined) return null;
  return (
    <Notice icon="cloud-offline-outline">{`Offline – last updated at ${formatRecentTime(query.dataUpdatedAt, getNow())}`}</Notice>
  );
}
