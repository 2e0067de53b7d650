import { useIsFocused, useNavigation } from '@react-navigation/native';
import { MASTERED_LEVEL } from '@secantly/domain/rules/levels.js';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/Components/Common/Screen';
import { QuestionView } from '@/Components/Question/QuestionView';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { ExplanationSheet } from './ExplanationSheet';
import { FeedbackPanel } from './FeedbackPanel';
import { MasteredOverlay } from './MasteredOverlay';
import { SessionSummary } from './SessionSummary';

/** The explanation opens by itself for a wrong answer, and on request for a correct one. */
function useExplanation({ result }) {
  const [toggledResult, setToggledResult] = useState(null);
  const isOpen = result !== null && result.correct === (toggledResult === result);
  return {
    content: useMemo(
      () => (isOpen ? { misconception: result.misconception } : null),
      [isOpen, result],
    ),
    toggle: () => setToggledResult(toggledResult === result ? null : result),
  };
}

/**
 * Shows a `useQuizSession`: the question, its feedback, and the summary when the student leaves or
 * the session has no question left.
 * @param {(onClose: () => void) => React.ReactNode} props.renderHeader
 * @param {object} [props.summaryProps] more props for `SessionSummary`
 */
export function QuizPlayer({ title, session, renderHeader, summaryProps }) {
  const navigation = useNavigation();
  const [isFinished, setIsFinished] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { question, result, results, showNextQuestion } = session;
  const explanation = useExplanation(session);
  const showsSummary = isFinished || !question;
  const isMastered = result?.effects.newLevel === MASTERED_LEVEL;
  const hasResults = results.length > 0;
  const finishSession = useCallback(
    () => (hasResults ? setIsFinished(true) : navigation.goBack()),
    [hasResults, navigation],
  );
  useAndroidBack(useIsFocused() && !showsSummary, finishSession);

  if (showsSummary)
    return (
      <SessionSummary
        title={title}
        results={results}
        onDone={navigation.goBack}
        {...summaryProps}
      />
    );

  const showsFeedback = result && !explanation.content && !isMastered;
  return (
    <View style={styles.flexible}>
      <View style={styles.flexible} aria-hidden={isMastered}>
        <ScreenFrame
          header={renderHeader(finishSession)}
          footer={
            showsFeedback && (
              <FeedbackPanel
                result={result}
                onShowExplanation={explanation.toggle}
                onContinue={showNextQuestion}
              />
            )
          }
        >
          <QuestionView
            question={question}
            turnKey={session.turnIndex}
            answer={result?.answer ?? null}
            isRevealed={result !== null}
            obscuredHeight={explanation.content ? sheetHeight : 0}
            onAnswer={session.submitAnswer}
            onSkip={showNextQuestion}
          />
        </ScreenFrame>
      </View>
      <ExplanationSheet
        question={question}
        content={explanation.content}
        onHeightChange={setSheetHeight}
        onDismiss={explanation.toggle}
        onContinue={showNextQuestion}
      />
      {isMastered && (
        <MasteredOverlay
          conceptTitle={title}
          effects={result.effects}
          onFinish={finishSession}
          onContinue={showNextQuestion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
