import { Notice } from '@/Components/Common/Notice';
import { useIsOnline } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProgress, useQueuedAttemptCount } from '@/hooks/useProgress';
import { formatCount } from '@/utils/formatText';

/** The notice does not scroll, so with large text it is abbreviated. */
function formatMessage(queuedCount, isLargeText) {
  if (isLargeText) return queuedCount > 0 ? `Offline · ${queuedCount} unsent` : 'Offline';
  return queuedCount > 0
    ? `Offline · ${formatCount(queuedCount, 'answer')} waiting to be sent`
    : 'Offline · downloaded chapters still work';
}

/** Tells a student when they are offline, and how many answers are waiting. */
export function SyncNotice() {
  const isOnline = useIsOnline();
  const hasSyncFailed = useProgress(({ syncError }) => syncError !== null);
  const queuedCount = useQueuedAttemptCount();
  const isLargeText = useIsLargeText();
  if (isOnline && !(hasSyncFailed && queuedCount > 0)) return null;
  return <Notice icon="cloud-offline-outline">{formatMessage(queuedCount, isLargeText)}</Notice>;
}
