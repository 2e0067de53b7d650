import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { AppText } from '@/Components/Common/AppText';
import { Icon } from '@/Components/Common/Icon';
import { QueryState } from '@/Components/Common/LoadState';
import { PressableArea } from '@/Components/Common/PressableArea';
import { Sheet } from '@/Components/Common/Sheet';
import { Column, Row } from '@/Components/Common/Stack';
import { useAccount } from '@/hooks/useAccount';
import { useStudentResults } from '@/hooks/useInsights';
import { formatRecentTime } from '@/utils/formatDates';
import { getRowLabel } from '@/utils/heatGrid';

/** An answer that was given offline shows when it reached the server too. */
function formatTiming({ at, receivedAt, isLate, isScored }, now) {
  return [
    `Answered at ${formatRecentTime(at, now)}`,
    differenceInMinutes(receivedAt, at) > 0 && `received at ${formatRecentTime(receivedAt, now)}`,
    isLate && 'late',
    !isScored && 'not scored',
  ]
    .filter(Boolean)
    .join(' · ');
}

function AnswerRow({ answer, onPress }) {
  const { getNow } = useAccount();
  const { correct, questionNumber, conceptTitle, misconceptionLabel } = answer;
  const color = correct ? 'success' : 'danger';
  return (
    <PressableArea onPress={onPress}>
      <Row>
        <Icon name={correct ? 'checkmark-circle' : 'close-circle'} size={26} color={color} />
        <Column isFlexible>
          <AppText variant="bodyBold">{`${questionNumber}. ${conceptTitle}`}</AppText>
          <AppText variant="label" color={color}>
            {correct ? 'Correct' : getRowLabel({ label: misconceptionLabel })}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatTiming(answer, getNow())}
          </AppText>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </PressableArea>
  );
}

export function StudentAnswersSheet({ assignmentId, student, onOpenQuestion, onClose }) {
  const resultsQuery = useStudentResults(assignmentId, student.id);
  const renderAnswers = ({ answers }) =>
    answers.length === 0 ? (
      <AppText color="textMuted">No answers have arrived.</AppText>
    ) : (
      answers.map((answer) => (
        <AnswerRow
          key={`${answer.questionId}/${answer.isLate}`}
          answer={answer}
          onPress={() => onOpenQuestion(answer.questionId)}
        />
      ))
    );
  return (
    <Sheet title={student.name} onClose={onClose}>
      <QueryState query={resultsQuery}>{renderAnswers}</QueryState>
    </Sheet>
  );
}
