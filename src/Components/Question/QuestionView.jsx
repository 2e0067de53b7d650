import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/Components/Common/EmptyState';
import { CONTENT_COLUMN, SCREEN_PADDING } from '@/theme/tokens';

import { MultipleChoiceQuestion } from './MultipleChoiceQuestion';

const COMPONENTS_BY_KIND = {
  mcq: MultipleChoiceQuestion,
};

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

/**
 * Fills its parent with the component for the question's kind. It emits answers and never grades.
 * @param {unknown} props.turnKey changes whenever a question is asked, even the same one again
 * @param {object | null} props.answer the answer to show as chosen
 * @param {boolean} props.isRevealed shows the correct answer and accepts no input
 * @param {boolean} [props.showsAllOptions] keeps every option in view once revealed
 * @param {(answer: object) => void} props.onAnswer
 * @param {() => void} [props.onSkip] offered for a kind that this build does not know
 */
export function QuestionView(props) {
  const QuestionComponent = COMPONENTS_BY_KIND[props.question.kind] ?? UpdateNotice;
  return (
    <View style={styles.container}>
      <QuestionComponent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, flex: 1, paddingHorizontal: SCREEN_PADDING },
});
