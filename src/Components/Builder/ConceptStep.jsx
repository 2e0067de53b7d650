import { Button } from '@/Components/Common/Button';
import { ChoiceCard } from '@/Components/Common/ChoiceCard';

import { ConceptList } from './ConceptList';

export function ConceptStep({ builder, curriculum, onDone }) {
  const { concepts } = builder.values;

  function renderConcept({ id, title }) {
    const otherConcepts = concepts.filter((concept) => concept.id !== id);
    const isSelected = otherConcepts.length < concepts.length;
    return (
      <ChoiceCard
        key={id}
        role="checkbox"
        title={title}
        isSelected={isSelected}
        onPress={() =>
          builder.changeValues({
            concepts: isSelected ? otherConcepts : [...concepts, { id, title }],
          })
        }
      />
    );
  }

  return (
    <ConceptList
      title="Choose concepts"
      curriculum={curriculum}
      pinnedConcepts={concepts}
      renderConcept={renderConcept}
      footer={<Button label={`Done (${concepts.length})`} onPress={onDone} />}
      onBack={onDone}
    />
  );
}
