import { useState } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { QueryState } from '@/Components/Common/LoadState';
import { Sheet } from '@/Components/Common/Sheet';
import { DueDateSheet } from '@/Components/Teacher/DueDateSheet';
import { isLimitError, LimitSheet } from '@/Components/Teacher/LimitSheet';
import { QuestionCard } from '@/Components/Teacher/QuestionCard';
import { useAdapters } from '@/hooks/useAdapters';
import { useCreateFollowUp, useInsightsCell } from '@/hooks/useInsights';
import { formatPlainText } from '@/utils/formatPlainText';
import { formatCount } from '@/utils/formatText';
import { groupBy } from '@/utils/groupBy';
import { showSuccessToast } from '@/utils/showToast';

import { FollowUpCard } from './FollowUpCard';
import { FollowUpOffer } from './FollowUpOffer';
import { NameBadges } from './NameBadges';

/** More names would push the follow-up button out of view on a small phone. */
const INITIAL_NAME_COUNT = 12;

function formatAnswer(question, { optionId, angleDegrees }) {
  const option = question.options.find(({ id }) => id === optionId);
  return option ? formatPlainText(option.text) : `${angleDegrees}°`;
}

/** The questions on which the cell's students made the misconception, most often made first. */
function CellQuestions({ detail, onOpenQuestion }) {
  const answers = detail.students.flatMap(({ name, answers }) =>
    answers.map((answer) => ({ ...answer, name })),
  );
  return groupBy(answers, ({ questionId }) => questionId)
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([questionId, questionAnswers]) => {
      const question = detail.questions.find(({ id }) => id === questionId);
      return (
        <QuestionCard
          key={questionId}
          caption={`Question ${questionAnswers[0].questionNumber}`}
          question={question}
          onPress={() => onOpenQuestion(questionId)}
        >
          {groupBy(questionAnswers, ({ answer }) => formatAnswer(question, answer)).map(
            ([text, sameAnswers]) => (
              <AppText key={text} variant="secondary" color="textMuted">
                <AppText variant="label" color="danger">{`Answered ${text}`}</AppText>
                {`\n${sameAnswers.map(({ name }) => name).join(', ')}`}
              </AppText>
            ),
          )}
        </QuestionCard>
      );
    });
}

export function CellSheet({ assignmentId, cell, title, onOpenQuestion, onOpenFollowUp, onClose }) {
  const { haptics } = useAdapters();
  const cellQuery = useInsightsCell(assignmentId, cell);
  const createFollowUp = useCreateFollowUp();
  const [dueAt, setDueAt] = useState();
  const [isChoosingDueAt, setIsChoosingDueAt] = useState(false);
  const offer = cellQuery.data && { ...cellQuery.data.followUpOffer, ...(dueAt && { dueAt }) };

  function handleAssigned({ completion }) {
    haptics.playSuccess();
    showSuccessToast(`Follow-up assigned to ${formatCount(completion.total, 'student')}.`);
    onClose();
  }

  function assignFollowUp() {
    const { conceptId, misconceptionId } = cell;
    createFollowUp.mutate(
      { assignmentId, conceptId, misconceptionId, dueAt },
      { onSuccess: handleAssigned },
    );
  }

  function selectDueAt(newDueAt) {
    setDueAt(newDueAt);
    setIsChoosingDueAt(false);
  }

  const renderDetail = (detail) => (
    <>
      <AppText variant="caption" color="textMuted">
        {`${detail.concept.title} · ${formatCount(detail.students.length, 'student')}`}
      </AppText>
      <NameBadges students={detail.students} tone="primary" initialCount={INITIAL_NAME_COUNT} />
      {detail.followUps.map((followUp) => (
        <FollowUpCard
          key={followUp.id}
          followUp={followUp}
          onPress={() => onOpenFollowUp(followUp.id)}
        />
      ))}
      <FollowUpOffer
        offer={offer}
        mutation={createFollowUp}
        onAssign={assignFollowUp}
        onChangeDueAt={() => setIsChoosingDueAt(true)}
      />
      <AppText variant="subheading" role="heading">
        Where it happened
      </AppText>
      <CellQuestions detail={detail} onOpenQuestion={onOpenQuestion} />
      {detail.misconception && (
        <AppText variant="secondary" color="textMuted">
          {`Students read: “${formatPlainText(detail.misconception.explanation)}”`}
        </AppText>
      )}
    </>
  );

  if (isLimitError(createFollowUp.error))
    return <LimitSheet code={createFollowUp.error.code} onClose={createFollowUp.reset} />;
  if (isChoosingDueAt)
    return (
      <DueDateSheet
        initialDueAt={offer.dueAt}
        onConfirm={selectDueAt}
        onClose={() => setIsChoosingDueAt(false)}
      />
    );
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryState query={cellQuery}>{renderDetail}</QueryState>
    </Sheet>
  );
}
