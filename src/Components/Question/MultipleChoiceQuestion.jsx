import { MathView } from './MathView';
import { getOptionsContent, getStemContent } from './questionContent';

export function MultipleChoiceQuestion({
  question,
  turnKey,
  answer,
  isRevealed,
  showsAllOptions,
  onAnswer,
}) {
  return (
    <MathView
      label="Question"
      fillsScreen
      scrollKey={turnKey}
      stem={getStemContent(question)}
      options={getOptionsContent(question, { answer, isRevealed, showsAllOptions })}
      onOptionPress={(optionId) => onAnswer({ optionId })}
    />
  );
}
