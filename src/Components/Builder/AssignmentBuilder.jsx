import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '@/Components/Common/ConfirmSheet';
import { formatPublishedMessage } from '@/Components/Teacher/assignmentText';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAssignmentBuilder } from '@/hooks/useAssignmentBuilder';
import { showSuccessToast } from '@/utils/showToast';

import { AssignmentForm } from './AssignmentForm';
import { ConceptStep } from './ConceptStep';
import { BankStep, PickedStep } from './QuestionSteps';

const STEPS = { concepts: ConceptStep, bank: BankStep, picked: PickedStep };

/** The form, and the full-screen steps that choose its concepts and questions. */
export function AssignmentBuilder({ title, classes, initialValues, draftId }) {
  const navigation = useNavigation();
  const builder = useAssignmentBuilder({ initialValues, initialDraftId: draftId });
  const [step, setStep] = useState(null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const selectedClass = classes.find(({ id }) => id === builder.values.classId) ?? classes[0];
  const requestClose = () => (builder.isDirty ? setIsDiscarding(true) : navigation.goBack());
  useAndroidBack(useIsFocused() && !step, requestClose);

  async function saveDraft() {
    if (!(await builder.saveDraft())) return;
    showSuccessToast('Draft saved. You’ll find it in Assign.');
    navigation.goBack();
  }

  async function publishDraft() {
    const assignment = await builder.publishDraft();
    if (!assignment) return;
    showSuccessToast(formatPublishedMessage(assignment));
    navigation.replace('AssignmentInsights', { assignmentId: assignment.id });
  }

  async function selectQuestions() {
    if (await builder.selectQuestions()) setStep('picked');
  }

  const Step = STEPS[step];
  if (Step)
    return (
      <Step builder={builder} curriculum={selectedClass.curriculum} onDone={() => setStep(null)} />
    );
  return (
    <>
      <AssignmentForm
        title={title}
        builder={builder}
        classes={classes}
        selectedClass={selectedClass}
        onOpenStep={setStep}
        onSelectQuestions={selectQuestions}
        onSave={saveDraft}
        onPublish={publishDraft}
        onClose={requestClose}
      />
      {isDiscarding && (
        <ConfirmSheet
          title="Discard your changes?"
          message="To keep them as a draft, go back and tap Save."
          confirmLabel="Yes, discard them"
          onConfirm={navigation.goBack}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
