import { useState } from 'react';

import { EmptyState } from '@/Components/Common/EmptyState';
import { ListCard } from '@/Components/Common/ListCard';
import { QueryState } from '@/Components/Common/LoadState';
import { useClassQuestions } from '@/hooks/useTeacherClasses';
import { getPickedPreviews, listQuestionPreviews } from '@/utils/assignmentForm';

import { ConceptList } from './ConceptList';
import { QuestionChooser } from './QuestionChooser';

function ConceptQuestions({ builder, concept, onBack, onDone }) {
  const { classId, type } = builder.values;
  const questionsQuery = useClassQuestions({ classId, conceptId: concept.id, type });
  const { data } = questionsQuery;
  const renderEmptyState = () => (
    <EmptyState
      illustration="waiting"
      title="No questions yet"
      message="This concept has none for this kind of work."
      actionLabel="Choose another concept"
      onAction={onBack}
    />
  );
  return (
    <QuestionChooser
      title={concept.title}
      builder={builder}
      previews={data ? listQuestionPreviews({ ...data, concepts: [concept] }) : []}
      usedQuestionIds={data?.usedQuestionIds}
      emptyState={<QueryState query={questionsQuery}>{renderEmptyState}</QueryState>}
      onBack={onBack}
      onDone={onDone}
    />
  );
}

/** Picks questions from the bank, one concept at a time. */
export function BankStep({ builder, curriculum, onDone }) {
  const [concept, setConcept] = useState(null);
  if (concept)
    return (
      <ConceptQuestions
        builder={builder}
        concept={concept}
        onBack={() => setConcept(null)}
        onDone={onDone}
      />
    );
  return (
    <ConceptList
      title="Add questions"
      curriculum={curriculum}
      renderConcept={({ id, title }) => (
        <ListCard title={title} onPress={() => setConcept({ id, title })} />
      )}
      onBack={onDone}
    />
  );
}

/** A question that is removed here stays in the list, so that it can be picked again. */
export function PickedStep({ builder, onDone }) {
  const [previews] = useState(() => getPickedPreviews(builder.values));
  return (
    <QuestionChooser
      title="Your questions"
      builder={builder}
      previews={previews}
      onBack={onDone}
      onDone={onDone}
    />
  );
}
