import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/Components/Common/Button';
import { ConfirmSheet } from '@/Components/Common/ConfirmSheet';
import { IconButton } from '@/Components/Common/IconButton';
import { ScreenFrame } from '@/Components/Common/Screen';
import { Column, Row } from '@/Components/Common/Stack';
import { PreviousQuestionButton } from '@/Components/Question/QuestionPager';
import { QuestionView } from '@/Components/Question/QuestionView';
import { NumberedQuizHeader } from '@/Components/Quiz/QuizHeader';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useExamSession } from '@/hooks/useExamSession';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme/tokens';

import { ExamNavigatorSheet } from './ExamNavigatorSheet';
import { ExamSyncNotice } from './ExamSyncNotice';
import { ExamTimer } from './ExamTimer';
import { SubmitExamSheet } from './SubmitExamSheet';

function NavigatorButton({ work: { answers, questions }, onPress }) {
  const answeredText = `${answers.length}/${questions.length}`;
  const props = {
    icon: 'grid',
    'aria-label': `${answeredText} answered. Show all questions`,
    onPress,
  };
  if (useIsLargeText()) return <IconButton {...props} color="primaryText" />;
  return <Button {...props} label={answeredText} variant="link" />;
}

export function ExamPlayer({ work }) {
  const navigation = useNavigation();
  const { assignment, questions, deadlineAt } = work;
  const { index, question, answer, saveAnswer, showQuestion } = useExamSession(work);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const askToLeave = () => setSheetName('leave');
  const askToSubmit = () => setSheetName('submit');
  const openNavigator = () => setSheetName('navigator');
  const showNextQuestion = () => showQuestion(index + 1);
  const isLastQuestion = index === questions.length - 1;
  useAndroidBack(useIsFocused() && !sheetName, askToLeave);

  function selectQuestion(newIndex) {
    showQuestion(newIndex);
    closeSheet();
  }

  const header = (
    <>
      <NumberedQuizHeader
        title={assignment.title}
        number={index + 1}
        count={questions.length}
        action={<ExamTimer deadlineAt={deadlineAt} />}
        onClose={askToLeave}
      />
      <ExamSyncNotice assignmentId={assignment.id} />
    </>
  );
  const footer = (
    <Row gap="sm">
      <PreviousQuestionButton index={index} onIndexChange={showQuestion} />
      <NavigatorButton work={work} onPress={openNavigator} />
      <Column isFlexible style={styles.mainAction}>
        {isLastQuestion ? (
          <Button label="Finish" onPress={openNavigator} />
        ) : (
          <Button
            label="Next"
            aria-label="Next question"
            variant={answer ? 'primary' : 'secondary'}
            onPress={showNextQuestion}
          />
        )}
      </Column>
    </Row>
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
        onSkip={isLastQuestion ? undefined : showNextQuestion}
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

const styles = StyleSheet.create({
  mainAction: { marginLeft: SPACING.md },
});
