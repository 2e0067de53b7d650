import { isAngleQuestion } from '@secantly/domain/questions/questionKinds.js';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/Components/Common/Button';
import { EmptyState } from '@/Components/Common/EmptyState';
import { CONTENT_COLUMN, SCREEN_PADDING, SPACING } from '@/theme/tokens';

import { MathView } from './MathView';
import { getOptionsContent, getStemContent } from './questionContent';
import { RetainedView } from './RetainedView';
import { ScrollDownButton } from './ScrollDownButton';
import { useDraftAnswer } from './useDraftAnswer';
import { PART_GAP, useQuestionLayout } from './useQuestionLayout';
import { SecantWidget } from './Widgets/SecantWidget';
import { SolidWidget } from './Widgets/SolidWidget';
import { UnitCircleWidget } from './Widgets/UnitCircleWidget';

/** `isRetained` keeps a widget mounted during other kinds, with a null `question`. */
const CONFIG_BY_KIND = {
  mcq: {},
  unit_circle: { Widget: UnitCircleWidget, requiresSubmit: true, drawsFeedback: true },
  secant: { Widget: SecantWidget, requiresSubmit: true, drawsFeedback: true },
  solid: { Widget: SolidWidget, isRetained: true },
};

/** Whether the question's widget draws the correct answer once it is revealed. */
export function hasFeedbackDrawing(question) {
  return Boolean(CONFIG_BY_KIND[question?.kind]?.drawsFeedback);
}

function UpdateNotice({ onSkip }) {
  return (
    <EmptyState
      illustration="waiting"
      title="Update Secantly to see this question"
      message="It is a new kind of question. Skipping it costs you nothing."
      actionLabel="Skip"
      onAction={onSkip}
    />
  );
}

/** Every kind shares this tree, so that a change of kind reloads no WebView. */
function SupportedQuestion({
  question,
  turnKey,
  answer,
  isRevealed,
  isAnswerEditable = false,
  showsAllOptions,
  obscuredHeight = 0,
  onAnswer,
}) {
  const { Widget, requiresSubmit, drawsFeedback } = CONFIG_BY_KIND[question.kind];
  const questionKey = `${turnKey}/${question.id}`;
  const [draftAnswer, setDraftAnswer] = useDraftAnswer(questionKey, answer);
  const showsSubmit = requiresSubmit && !isAnswerEditable && !isRevealed;
  const isObscured = obscuredHeight > 0;
  const shownAnswer = isRevealed ? answer : draftAnswer;
  const hasSeparateOptions = Boolean(Widget) && !isAngleQuestion(question);
  const options = getOptionsContent(question, { answer: shownAnswer, isRevealed, showsAllOptions });
  const showsFeedback = Boolean(Widget) && isRevealed && (!showsAllOptions || isObscured);
  const layout = useQuestionLayout({ questionKey, showsFeedback, drawsFeedback });

  function chooseAnswer(chosenAnswer) {
    if (requiresSubmit) setDraftAnswer(chosenAnswer);
    if (!showsSubmit) onAnswer(chosenAnswer);
  }
  const chooseOption = (optionId) => chooseAnswer({ optionId });

  return (
    <>
      <View style={styles.flexible}>
        <ScrollView
          {...layout.scrollViewProps}
          alwaysBounceVertical={false}
          tabIndex={Widget ? 0 : undefined}
          style={Widget && { marginBottom: obscuredHeight }}
          contentContainerStyle={[styles.column, Widget ? styles.widgetContent : styles.flexible]}
        >
          <View style={!Widget && styles.flexible} onLayout={layout.measureStem}>
            <MathView
              label="Question"
              fillsScreen={!Widget}
              scrollKey={questionKey}
              stem={getStemContent(question)}
              options={Widget ? undefined : options}
              onOptionPress={chooseOption}
            />
          </View>
          {Object.entries(CONFIG_BY_KIND).map(([kind, { Widget: KindWidget, isRetained }]) => {
            const isCurrent = kind === question.kind;
            if (!KindWidget || !(isCurrent || isRetained)) return null;
            return (
              <RetainedView key={kind} isVisible={isCurrent} style={styles.part}>
                <KindWidget
                  key={isRetained ? kind : questionKey}
                  question={isCurrent ? question : null}
                  questionKey={questionKey}
                  answer={shownAnswer}
                  isRevealed={isRevealed}
                  isObscured={isObscured}
                  space={layout.widgetSpace}
                  onChange={chooseAnswer}
                />
              </RetainedView>
            );
          })}
          <RetainedView
            isVisible={hasSeparateOptions}
            style={styles.part}
            onLayout={layout.measureOptions}
          >
            <MathView
              label="Options"
              options={hasSeparateOptions ? options : undefined}
              onOptionPress={chooseOption}
            />
          </RetainedView>
        </ScrollView>
        {Widget && !showsFeedback && layout.hasHiddenContent && (
          <ScrollDownButton onPress={layout.scrollToEnd} />
        )}
      </View>
      {showsSubmit && (
        <View style={[styles.column, styles.footer]}>
          <Button label="Submit" isDisabled={!draftAnswer} onPress={() => onAnswer(draftAnswer)} />
        </View>
      )}
    </>
  );
}

/**
 * Fills its parent with the question and the widget for its kind. It emits answers and records none.
 * @param {unknown} props.turnKey changes whenever a question is asked, even the same one again
 * @param {object | null} props.answer the answer to show as chosen
 * @param {boolean} props.isRevealed shows the correct answer and accepts no other
 * @param {boolean} [props.isAnswerEditable] emits each choice as it settles, with no Submit button
 * @param {boolean} [props.showsAllOptions] keeps every option in view once revealed
 * @param {number} [props.obscuredHeight] of the bottom part that a sheet covers
 * @param {(answer: object) => void} props.onAnswer
 * @param {() => void} [props.onSkip] offered for a kind that this build does not know
 */
export function QuestionView(props) {
  if (props.question.kind in CONFIG_BY_KIND) {
    return (
      <View style={styles.flexible}>
        <SupportedQuestion {...props} />
      </View>
    );
  }
  return (
    <ScrollView contentContainerStyle={[styles.column, styles.notice]}>
      <UpdateNotice onSkip={props.onSkip} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  column: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING },
  notice: { flexGrow: 1 },
  widgetContent: { paddingBottom: PART_GAP },
  part: { marginTop: PART_GAP },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
