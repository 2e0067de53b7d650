import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/Components/Common/Button';
import { ConfirmSheet } from '@/Components/Common/ConfirmSheet';
import { ScreenFrame } from '@/Components/Common/Screen';
import { QuestionView } from '@/Components/Question/QuestionView';
import { QuizHeader } from '@/Components/Quiz/QuizHeader';
import { QuestionPager } from '@/Components/StudentWork/QuestionPager';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useExamSession } from '@/hooks/useExamSession';
import { listUnansweredQuestions } from '@/utils/studentWork';

import { ExamNavigatorSheet } from './ExamNavigatorSheet';
import { ExamSyncNotice } from './ExamSyncNotice';
import { ExamTimer } from './ExamTimer';
import { SubmitExamSheet } from './SubmitExamSheet';

export function ExamPlayer({ work }) {
  const navigation = useNavigation();
  const { assignment, questions, deadlineAt } = work;
  const { index, question, answer, saveAnswer, showQuestion } = useExamSession(work);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const askToLeave = () => setSheetName('leave');
  const askToSubmit = () => setSheetName('submit');
  const answeredCount = questions.length - listUnansweredQuestions(work).length;
  const isLastQuestion = index === questions.length - 1;
  useAndroidBack(useIsFocused() && !sheetName, askToLeave);

  function selectQuestion(newIndex) {
    showQuestion(newIndex);
    closeSheet();
  }

  const header = (
    <>
      <QuizHeader
        title={assignment.title}
        status={`Question ${index + 1} of ${questions.length}`}
        action={<ExamTimer deadlineAt={deadlineAt} />}
        onClose={askToLeave}
      />
      <ExamSyncNotice assignmentId={assignment.id} />
    </>
  );
  const footer = (
    <QuestionPager index={index} count={questions.length} onIndexChange={showQuestion}>
      <Button
        label={isLastQuestion ? 'Finish' : `${answeredCount}/${questions.length} done`}
        aria-label={
          isLastQuestion
            ? 'Finish'
            : `${answeredCount}/${questions.length} done. Show all questions`
        }
        icon="grid"
        variant={isLastQuestion || answeredCount === questions.length ? 'primary' : 'secondary'}
        onPress={() => setSheetName('navigator')}
      />
    </QuestionPager>
  );
  return (
    <ScreenFrame header={header} footer={footer}>
      <QuestionView
        question={question}
        turnKey={question.id}
        answer={answer}
        isRevealed={false}
        isAnswerEditable
        onAnswer={saveAnswer}
        onSkip={isLastQuestion ? undefined : () => showQuestion(index + 1)}
      />
      {sheetName === 'navigator' && (
        <ExamNavigatorSheet
          work={work}
          currentIndex={index}
          onSelect={selectQuestion}
          onSubmit={askToSubmit}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'submit' && <SubmitExamSheet work={work} onClose={closeSheet} />}
      {sheetName === 'leave' && (
        <ConfirmSheet
          title="Leave the exam?"
          message="Your answers are kept, but the timer keeps running. You can come back until time is up."
          confirmLabel="Leave for now"
          onConfirm={navigation.goBack}
          onClose={closeSheet}
        />
      )}
    </ScreenFrame>
  );
}
