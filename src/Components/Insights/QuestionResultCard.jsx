import { AppText } from '@/Components/Common/AppText';
import { Badge } from '@/Components/Common/Badge';
import { ProgressBar } from '@/Components/Common/ProgressBar';
import { Row } from '@/Components/Common/Stack';
import { QuestionCard } from '@/Components/Teacher/QuestionCard';
import { formatCount } from '@/utils/formatText';
import { findRowLabel } from '@/utils/heatGrid';

function QuestionFigures({ result, insights }) {
  const { answered, correct, isDropped, isVoided } = result;
  const [topMisconception] = result.misconceptions;
  if (isDropped || isVoided) {
    return (
      <Row>
        <Badge icon="remove-circle" label={isVoided ? 'Withdrawn' : 'Dropped'} />
      </Row>
    );
  }
  if (answered === 0) return <AppText variant="label">No answers yet</AppText>;
  return (
    <>
      <ProgressBar parts={[{ share: correct / answered, color: 'success' }]} />
      <AppText variant="label">{`${correct} of ${answered} correct`}</AppText>
      {topMisconception && (
        <AppText variant="secondary" color="textMuted">
          {`${findRowLabel(insights, topMisconception.id)} · ${formatCount(topMisconception.studentCount, 'student')}`}
        </AppText>
      )}
    </>
  );
}

/** `question` is undefined until the assignment's text has loaded. */
export function QuestionResultCard({ result, question, insights, onPress }) {
  return (
    <QuestionCard
      caption={`${result.number} · ${result.conceptTitle} · Level ${result.level}`}
      question={question}
      onPress={onPress}
    >
      <QuestionFigures result={result} insights={insights} />
    </QuestionCard>
  );
}
