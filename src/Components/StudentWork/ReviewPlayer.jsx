import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { ScreenFrame } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { Column } from '@/Components/Common/Stack';
import { QuestionPager } from '@/Components/Question/QuestionPager';
import { QuestionView } from '@/Components/Question/QuestionView';
import { ExplanationSheet } from '@/Components/Quiz/ExplanationSheet';
import { findMisconception } from '@/constants/misconceptions';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { TONES } from '@/theme/tokens';

import { describeOutcome } from './describeOutcome';

/** Pages through `items` from `listReviewItems`, with each answer beside the correct one. */
export function ReviewPlayer({ work: { questions, misconceptions }, items, initialQuestionId }) {
  const navigation = useNavigation();
  const [questionId, setQuestionId] = useState(initialQuestionId);
  const [explanation, setExplanation] = useState(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const index = Math.max(
    0,
    items.findIndex(({ question }) => question.id === questionId),
  );
  const { question, number, savedAnswer } = items[index];
  const { title, tone } = describeOutcome(savedAnswer, misconceptions);
  const isWrong = savedAnswer?.correct === false;
  const explanationLabel = useIsLargeText() ? 'Explain' : 'Explanation';
  const closeExplanation = () => setExplanation(null);
  const openExplanation = () =>
    setExplanation({
      misconception: isWrong
        ? findMisconception(misconceptions, savedAnswer.misconceptionId)
        : null,
      caption: savedAnswer ? undefined : title,
    });

  const header = (
    <ScreenHeader title={`Question ${number} of ${questions.length}`} onBack={navigation.goBack}>
      <AppText variant="label" color={TONES[tone].foreground} numberOfLines={2}>
        {title}
      </AppText>
    </ScreenHeader>
  );
  const footer = (
    <QuestionPager
      index={index}
      count={items.length}
      onIndexChange={(newIndex) => setQuestionId(items[newIndex].question.id)}
    >
      <Button
        label={isWrong ? explanationLabel : 'Solution'}
        icon="bulb"
        onPress={openExplanation}
      />
    </QuestionPager>
  );
  return (
    <Column isFlexible>
      <ScreenFrame header={header} footer={!explanation && footer}>
        <QuestionView
          question={question}
          turnKey={question.id}
          answer={savedAnswer?.answer ?? null}
          isRevealed
          showsAllOptions
          obscuredHeight={explanation ? sheetHeight : 0}
        />
      </ScreenFrame>
      <ExplanationSheet
        question={question}
        content={explanation}
        onHeightChange={setSheetHeight}
        onDismiss={closeExplanation}
        onContinue={closeExplanation}
      />
    </Column>
  );
}
