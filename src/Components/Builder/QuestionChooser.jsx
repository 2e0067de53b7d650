import { useState } from 'react';

import { Badge } from '@/Components/Common/Badge';
import { Button } from '@/Components/Common/Button';
import { IconButton } from '@/Components/Common/IconButton';
import { ListScreen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { Column, Row } from '@/Components/Common/Stack';
import { QuestionCard } from '@/Components/Teacher/QuestionCard';
import { QuestionPreview } from '@/Components/Teacher/QuestionPreview';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { getPickedPreviews, isQuestionPicked, togglePickedPreview } from '@/utils/assignmentForm';

/** A screen of `previews`, each of which can be opened, picked or removed. */
export function QuestionChooser({
  title,
  builder,
  previews,
  usedQuestionIds = [],
  emptyState,
  onBack,
  onDone,
}) {
  const { values, changeValues } = builder;
  const [openQuestionId, setOpenQuestionId] = useState(null);
  const togglePreview = (preview) => changeValues(togglePickedPreview(values, preview));
  const goBack = () => (openQuestionId ? setOpenQuestionId(null) : onBack());
  useAndroidBack(true, goBack);

  function renderPickButton(preview) {
    const isPicked = isQuestionPicked(values, preview.question.id);
    return (
      <Button
        label={isPicked ? 'Remove' : 'Add'}
        icon={isPicked ? 'remove' : 'add'}
        variant={isPicked ? 'secondary' : 'primary'}
        onPress={() => togglePreview(preview)}
      />
    );
  }

  function renderPreview({ item, index }) {
    const { question, concept } = item;
    const isPicked = isQuestionPicked(values, question.id);
    return (
      <Row gap="xs">
        <IconButton
          role="checkbox"
          aria-checked={isPicked}
          label={`Include question ${index + 1}`}
          icon={isPicked ? 'checkbox' : 'square-outline'}
          color={isPicked ? 'primary' : 'textMuted'}
          size={28}
          onPress={() => togglePreview(item)}
        />
        <Column isFlexible>
          <QuestionCard
            caption={`Level ${question.level} · ${concept.title}`}
            question={question}
            borderColor={isPicked ? 'primary' : 'border'}
            onPress={() => setOpenQuestionId(question.id)}
          >
            {usedQuestionIds.includes(question.id) && (
              <Row>
                <Badge tone="energy" label="Already set" />
              </Row>
            )}
          </QuestionCard>
        </Column>
      </Row>
    );
  }

  if (openQuestionId) {
    return (
      <QuestionPreview
        previews={previews}
        initialQuestionId={openQuestionId}
        renderAction={renderPickButton}
        onBack={goBack}
      />
    );
  }
  return (
    <ListScreen
      header={<ScreenHeader title={title} onBack={goBack} />}
      footer={<Button label={`Done (${getPickedPreviews(values).length})`} onPress={onDone} />}
      data={previews}
      keyExtractor={({ question }) => question.id}
      renderItem={renderPreview}
      ListEmptyComponent={emptyState}
    />
  );
}
