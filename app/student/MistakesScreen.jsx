import { CLEARED_MISTAKE_ENERGY } from '@secantly/domain/rules/energy.js';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { EmptyState } from '@/Components/Common/EmptyState';
import { Notice } from '@/Components/Common/Notice';
import { ListScreen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { MistakeCard } from '@/Components/Practice/MistakeCard';
import { SyncNotice } from '@/Components/Progress/SyncNotice';
import { useAccount } from '@/hooks/useAccount';
import { useConceptTitles } from '@/hooks/useConcepts';
import { useEnergy, useMistakeItems, useProgress } from '@/hooks/useProgress';

const compareNewestFirst = (first, second) =>
  Date.parse(second.lastMissedAt) - Date.parse(first.lastMissedAt);

function RetryHint() {
  const { isUnlimited } = useEnergy();
  if (isUnlimited) return <Notice icon="repeat">Get one right three times to clear it.</Notice>;
  return (
    <Notice tone="energy" icon="flash">
      Get one right three times to clear it and{' '}
      <AppText variant="label">{`win back ${CLEARED_MISTAKE_ENERGY} energy`}</AppText>.
    </Notice>
  );
}

export function MistakesScreen({ navigation }) {
  const { refresh } = useAccount();
  const getConceptTitle = useConceptTitles();
  const itemsByQuestionId = useMistakeItems();
  const entries = [...useProgress(({ progress }) => progress.mistakes)].sort(compareNewestFirst);
  const retryableIds = entries
    .map(({ questionId }) => questionId)
    .filter((id) => itemsByQuestionId[id]);
  const startRetry = (questionIds) => navigation.navigate('Retry', { questionIds });

  return (
    <ListScreen
      header={
        <>
          <ScreenHeader title="Mistakes" />
          <SyncNotice />
        </>
      }
      footer={
        retryableIds.length > 1 && (
          <Button
            label={`Retry all ${retryableIds.length}`}
            onPress={() => startRetry(retryableIds)}
          />
        )
      }
      hasFooterDivider
      data={entries}
      keyExtractor={({ questionId }) => questionId}
      renderItem={({ item: entry }) => (
        <MistakeCard
          entry={entry}
          item={itemsByQuestionId[entry.questionId]}
          conceptTitle={getConceptTitle(entry.conceptId)}
          onPress={() => startRetry([entry.questionId])}
        />
      )}
      ListHeaderComponent={entries.length > 0 ? <RetryHint /> : null}
      ListEmptyComponent={
        <EmptyState
          illustration="success"
          title="No mistakes yet"
          message="When you get one wrong, it lands here so you can turn it around."
          actionLabel="Go to Practice"
          onAction={() => navigation.navigate('Practice')}
        />
      }
      onRefresh={refresh}
    />
  );
}
