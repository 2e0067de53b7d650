import { QUESTION_COUNT_LIMITS } from '@secantly/domain/rules/assignmentFields.js';
import { MAX_QUESTION_LEVEL } from '@secantly/domain/rules/levels.js';

import { Button } from '@/Components/Common/Button';
import { ListCard } from '@/Components/Common/ListCard';
import { Notice } from '@/Components/Common/Notice';
import { Stepper } from '@/Components/Common/Stepper';
import { formatCount } from '@/utils/formatText';

export function ConceptFields({ builder, onChooseConcepts, onSelectQuestions }) {
  const { values, fields, changeValues } = builder;
  const { concepts, minLevel, maxLevel, type } = values;
  const { min, max } = QUESTION_COUNT_LIMITS[type];
  const clampLevel = (level) => Math.min(MAX_QUESTION_LEVEL, Math.max(1, level));

  function changeMinLevel(level) {
    changeValues({ minLevel: clampLevel(level), maxLevel: clampLevel(Math.max(level, maxLevel)) });
  }

  function changeMaxLevel(level) {
    changeValues({ minLevel: clampLevel(Math.min(level, minLevel)), maxLevel: clampLevel(level) });
  }

  if (concepts.length === 0) {
    return (
      <>
        <ListCard
          icon="add"
          title="Choose concepts"
          subtitle="We pick questions that the class hasn’t had."
          borderColor="primary"
          onPress={onChooseConcepts}
        />
        <Notice tone="danger">{builder.getFieldError('conceptIds')}</Notice>
      </>
    );
  }
  return (
    <>
      <ListCard
        icon="shapes"
        title={formatCount(concepts.length, 'concept')}
        subtitle={concepts.map(({ title }) => title).join(', ')}
        onPress={onChooseConcepts}
      />
      <Stepper
        label="Number of questions"
        value={fields.questionCount}
        min={min}
        max={max}
        onChange={(questionCount) => changeValues({ questionCount })}
      />
      <Notice tone="danger">{builder.getFieldError('questionCount')}</Notice>
      <Stepper
        label="Lowest level"
        value={minLevel}
        min={1}
        max={MAX_QUESTION_LEVEL}
        onChange={changeMinLevel}
      />
      <Stepper
        label="Highest level"
        value={maxLevel}
        min={1}
        max={MAX_QUESTION_LEVEL}
        onChange={changeMaxLevel}
      />
      {!fields.repeat && (
        <Button
          label="See and adjust the questions"
          icon="eye-outline"
          variant="link"
          isLoading={builder.pendingAction === 'select'}
          onPress={onSelectQuestions}
        />
      )}
    </>
  );
}
