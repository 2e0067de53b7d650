import { Notice } from '@/Components/Common/Notice';
import { useIsOnline } from '@/hooks/useAccount';
import { useProgress, useQueuedAttemptCount } from '@/hooks/useProgress';
import { formatCount } from '@/utils/formatText';

/** Tells a student when they are offline, and how many answers are waiting. */
export function SyncNotice() {
  const isOnline = useIsOnline();
  const hasSyncFailed = useProgress(({ syncError }) => syncError !== null);
  const queuedCount = useQueuedAttemptCount();
  if (isOnline && !(hasSyncFailed && queuedCount > 0)) return null;
  const detail =
    queuedCount > 0
      ? `${formatCount(queuedCount, 'answer')} waiting to be sent`
      : 'downloaded chapters still work';
  return <Notice icon="cloud-offline-outline">{`Offline · ${detail}`}</Notice>;
}
