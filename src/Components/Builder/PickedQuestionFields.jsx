import { ListCard } from '@/Components/Common/ListCard';
import { Notice } from '@/Components/Common/Notice';
import { getPickedPreviews } from '@/utils/assignmentForm';
import { formatCount } from '@/utils/formatText';

export function PickedQuestionFields({ builder, onAddQuestions, onReviewQuestions }) {
  const questionCount = getPickedPreviews(builder.values).length;
  return (
    <>
      {questionCount > 0 && (
        <ListCard
          icon="list"
          title={`${formatCount(questionCount, 'question')} picked`}
          subtitle="Preview or remove them."
          onPress={onReviewQuestions}
        />
      )}
      <ListCard
        icon="add"
        title="Add questions"
        subtitle="See each answer and its misconception first."
        borderColor={questionCount > 0 ? 'border' : 'primary'}
        onPress={onAddQuestions}
      />
      <Notice tone="danger">{builder.getFieldError('questionIds')}</Notice>
    </>
  );
}
