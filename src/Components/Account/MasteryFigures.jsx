import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { ProgressBar } from '@/Components/Common/ProgressBar';
import { Row } from '@/Components/Common/Stack';
import { StatTile } from '@/Components/Common/StatTile';
import { useStudentConcepts } from '@/hooks/useConcepts';
import { summarizeMastery } from '@/utils/conceptSummaries';

/** The student's figures for their course. The rest of Profile does not wait for them. */
export function MasteryFigures() {
  const { data: concepts } = useStudentConcepts();
  if (!concepts?.length) return null;
  const { masteredCount, inProgressCount, levelUpCount } = summarizeMastery(concepts);
  return (
    <>
      <Row gap="sm">
        <StatTile value={masteredCount} label="mastered" tone="success" />
        <StatTile value={inProgressCount} label="started" tone="primary" />
        <StatTile value={levelUpCount} label="level-ups" tone="info" />
      </Row>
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
