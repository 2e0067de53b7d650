import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { ProgressBar } from '@/Components/Common/ProgressBar';
import { StatTiles } from '@/Components/Progress/StatTiles';
import { useStudentConcepts } from '@/hooks/useConcepts';
import { summarizeMastery } from '@/utils/conceptSummaries';

/** The student's figures for their course. The rest of Profile does not wait for them. */
export function MasteryFigures() {
  const { data: concepts } = useStudentConcepts();
  if (!concepts?.length) return null;
  const { masteredCount, inProgressCount, levelUpCount } = summarizeMastery(concepts);
  return (
    <>
      <StatTiles
        stats={[
          { value: masteredCount, label: 'mastered', tone: 'success' },
          { value: inProgressCount, label: 'started', tone: 'primary' },
          { value: levelUpCount, label: 'level-ups', tone: 'info' },
        ]}
      />
      <Card>
        <AppText variant="label">{`${masteredCount} of ${concepts.length} concepts mastered`}</AppText>
        <ProgressBar
          parts={[
            { share: masteredCount / concepts.length, color: 'success' },
            { share: inProgressCount / concepts.length, color: 'primary' },
          ]}
        />
      </Card>
    </>
  );
}
