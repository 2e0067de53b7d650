import { MAX_TITLE_LENGTH } from '@secantly/domain/rules/assignmentFields.js';
import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Notice } from '@/Components/Common/Notice';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SectionHeader } from '@/Components/Common/SectionHeader';
import { SegmentedControl } from '@/Components/Common/SegmentedControl';
import { Row } from '@/Components/Common/Stack';
import { TextField } from '@/Components/Common/TextField';
import { LimitOrErrorNotice } from '@/Components/Teacher/LimitOrErrorNotice';
import { ASSIGNMENT_TYPES } from '@/constants/assignmentTypes';

import { ClassField } from './ClassField';
import { ConceptFields } from './ConceptFields';
import { DueDateFields } from './DueDateFields';
import { PickedQuestionFields } from './PickedQuestionFields';
import { RepeatFields } from './RepeatFields';

const TYPE_SEGMENTS = Object.entries(ASSIGNMENT_TYPES).map(([value, { label }]) => ({
  value,
  label,
}));
const SOURCE_SEGMENTS = [
  { value: 'concepts', label: 'By concept' },
  { value: 'questions', label: 'Pick each one' },
];
const TYPE_DESCRIPTIONS = {
  homework: 'Students see an explanation after each answer.',
  exam: 'Timed, with questions that never appear in practice. It opens when you publish, and results wait until it closes.',
  checkin: 'A few quick questions, once or on chosen weekdays.',
};

/** @param {(step: 'concepts' | 'bank' | 'picked') => void} props.onOpenStep */
export function AssignmentForm({
  title,
  builder,
  classes,
  selectedClass,
  onOpenStep,
  onSelectQuestions,
  onSave,
  onPublish,
  onClose,
}) {
  const { values, fields, changeValues, requestError, pendingAction } = builder;
  return (
    <Screen
      header={<ScreenHeader caption={selectedClass.name} title={title} onClose={onClose} />}
      footer={
        <>
          <Notice tone="danger">{builder.hasProblems && 'Check the marked fields.'}</Notice>
          <LimitOrErrorNotice
            error={requestError}
            isDraftSaved
            onClose={builder.clearRequestError}
          />
          <Row>
            <Button
              label="Save"
              variant="secondary"
              isLoading={pendingAction === 'save'}
              onPress={onSave}
            />
            <Button
              label="Publish"
              isLoading={pendingAction === 'publish'}
              onPress={onPublish}
              style={styles.flexible}
            />
          </Row>
        </>
      }
    >
      <SegmentedControl
        segments={TYPE_SEGMENTS}
        value={values.type}
        onChange={(type) => changeValues({ type, questionCount: null })}
      />
      <AppText variant="secondary" color="textMuted">
        {TYPE_DESCRIPTIONS[values.type]}
      </AppText>
      {classes.length > 1 && (
        <ClassField
          classes={classes}
          selectedClass={selectedClass}
          onChange={(classId) => changeValues({ classId })}
        />
      )}

      <SectionHeader title="Questions" />
      <SegmentedControl
        segments={SOURCE_SEGMENTS}
        value={values.source}
        onChange={(source) => changeValues({ source })}
      />
      {values.source === 'concepts' ? (
        <ConceptFields
          builder={builder}
          onChooseConcepts={() => onOpenStep('concepts')}
          onSelectQuestions={onSelectQuestions}
        />
      ) : (
        <PickedQuestionFields
          builder={builder}
          onAddQuestions={() => onOpenStep('bank')}
          onReviewQuestions={() => onOpenStep('picked')}
        />
      )}

      <SectionHeader title="Details" />
      {values.type === 'checkin' ? (
        <RepeatFields builder={builder} />
      ) : (
        <DueDateFields builder={builder} />
      )}
      <TextField
        label="Title"
        placeholder="Filled in from the concepts"
        value={fields.title}
        onChangeText={(text) => changeValues({ title: text })}
        errorMessage={values.title === null ? undefined : builder.getFieldError('title')}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
