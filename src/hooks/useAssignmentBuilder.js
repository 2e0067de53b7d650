import { listAssignmentProblems } from '@secantly/domain/rules/assignmentFields.js';
import { useState } from 'react';

import {
  convertValuesToFields,
  listQuestionPreviews,
  replacePickedPreviews,
} from '@/utils/assignmentForm';
import { getErrorMessage } from '@/utils/getErrorMessage';

import { useAccount } from './useAccount';
import { useAdapters } from './useAdapters';
import { useDeleteDraft, usePublishDraft, useSaveDraft } from './useTeacherAssignments';

/**
 * Holds the builder's values. Publishing saves the draft first, so a refused publication loses
 * nothing. An action resolves to the AssignmentDetail, or to null after a validation or request error.
 */
export function useAssignmentBuilder({ initialValues, initialDraftId }) {
  const { getNow } = useAccount();
  const { clock } = useAdapters();
  const saveMutation = useSaveDraft();
  const publishMutation = usePublishDraft();
  const deleteMutation = useDeleteDraft();
  const [values, setValues] = useState(initialValues);
  const [saved, setSaved] = useState({ draftId: initialDraftId, values: initialValues });
  const [pendingAction, setPendingAction] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [requestError, setRequestError] = useState(null);

  const now = getNow();
  const fields = convertValuesToFields(values, now);
  const problems = listAssignmentProblems(fields, { now, localDate: clock.getLocalDate(now) });
  const visibleProblems = isSubmitted ? problems : [];

  function changeValues(changes) {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
    setRequestError(null);
  }

  async function runAction(actionName, action) {
    setIsSubmitted(true);
    if (problems.length > 0 || pendingAction) return null;
    setPendingAction(actionName);
    setRequestError(null);
    try {
      return await action();
    } catch (error) {
      setRequestError(error);
      return null;
    } finally {
      setPendingAction(null);
    }
  }

  async function saveValues() {
    const draft = await saveMutation.mutateAsync({ draftId: saved.draftId, fields });
    setSaved({ draftId: draft.id, values });
    return draft;
  }

  /** The server selects questions only for a draft. A temporary one leaves the saved draft as it is. */
  async function pickSelectedQuestions() {
    const draft = await saveMutation.mutateAsync({ fields });
    deleteMutation.mutate(draft.id);
    changeValues({
      source: 'questions',
      title: draft.title,
      ...replacePickedPreviews(values, listQuestionPreviews(draft)),
    });
    return draft;
  }

  return {
    values,
    fields,
    changeValues,
    isDirty: values !== saved.values,
    hasProblems: visibleProblems.length > 0,
    pendingAction,
    requestError,
    clearRequestError: () => setRequestError(null),
    getFieldError(fieldName) {
      const problem = visibleProblems.find(({ field }) => field === fieldName);
      return problem && getErrorMessage(problem);
    },
    saveDraft: () => runAction('save', saveValues),
    publishDraft: () =>
      runAction('publish', async () => publishMutation.mutateAsync((await saveValues()).id)),
    /** Replaces the concepts with the questions that the server selects for them. */
    selectQuestions: () => runAction('select', pickSelectedQuestions),
  };
}
