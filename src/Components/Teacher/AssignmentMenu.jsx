import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmMutationSheet } from '@/Components/Common/ConfirmMutationSheet';
import { MenuItem } from '@/Components/Common/MenuItem';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { Sheet } from '@/Components/Common/Sheet';
import { useExportResults } from '@/hooks/useInsights';
import { useCloseAssignment, useDeleteDraft } from '@/hooks/useTeacherAssignments';

import { hasResults } from './assignmentText';
import { CopyAssignmentSheet } from './CopyAssignmentSheet';
import { ExtendAssignmentSheet } from './ExtendAssignmentSheet';

function getCloseMessage({ type, seriesId }) {
  if (type === 'exam')
    return 'Anyone still working stops now, and students see their results. An exam can’t be reopened.';
  if (seriesId) return 'The open day closes, and the days to come are cancelled.';
  return 'Later answers won’t count towards scores. You can reopen it with a new due date.';
}

function CloseAssignmentSheet({ assignment, onClose }) {
  return (
    <ConfirmMutationSheet
      title={`Close “${assignment.title}”?`}
      message={getCloseMessage(assignment)}
      confirmLabel="Yes, close it"
      mutation={useCloseAssignment()}
      variables={assignment.id}
      successMessage="Assignment closed."
      onClose={onClose}
    />
  );
}

function DeleteDraftSheet({ assignment, onClose }) {
  return (
    <ConfirmMutationSheet
      title={`Delete “${assignment.title}”?`}
      message="No student has seen this draft. Deleting it can’t be undone."
      confirmLabel="Yes, delete it"
      mutation={useDeleteDraft()}
      variables={assignment.id}
      successMessage="Draft deleted."
      onClose={onClose}
    />
  );
}

/** The actions that the assignment's state allows. Each one that needs input replaces this sheet. */
export function AssignmentMenu({ assignment, linksToInsights, onClose }) {
  const navigation = useNavigation();
  const exportResults = useExportResults();
  const [{ ActionSheet }, setAction] = useState({});
  const { id, state, type } = assignment;
  const canExtend = state === 'published' || (state === 'closed' && type !== 'exam');

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  if (ActionSheet) return <ActionSheet assignment={assignment} onClose={onClose} />;
  return (
    <Sheet title={assignment.title} onClose={onClose}>
      {state === 'draft' && (
        <MenuItem
          icon="create"
          label="Edit and publish"
          onPress={() => openScreen('Builder', { draftId: id })}
        />
      )}
      {hasResults(assignment) && linksToInsights && (
        <MenuItem
          icon="stats-chart"
          label="Open Insights"
          onPress={() => openScreen('AssignmentInsights', { assignmentId: id })}
        />
      )}
      {canExtend && (
        <MenuItem
          icon="calendar"
          label={state === 'closed' ? 'Reopen' : 'Extend'}
          onPress={() => setAction({ ActionSheet: ExtendAssignmentSheet })}
        />
      )}
      <MenuItem
        icon="copy"
        label="Copy to a class"
        onPress={() => setAction({ ActionSheet: CopyAssignmentSheet })}
      />
      {hasResults(assignment) && (
        <MenuItem
          icon="share"
          label="Export results (CSV)"
          isLoading={exportResults.isPending}
          onPress={() => exportResults.mutate(assignment, { onSuccess: onClose })}
        />
      )}
      <RequestErrorNotice error={exportResults.error} />
      {(state === 'published' || state === 'scheduled') && (
        <MenuItem
          icon="lock-closed"
          tone="danger"
          label={assignment.seriesId ? 'Stop repeating' : 'Close now'}
          onPress={() => setAction({ ActionSheet: CloseAssignmentSheet })}
        />
      )}
      {state === 'draft' && (
        <MenuItem
          icon="trash"
          tone="danger"
          label="Delete draft"
          onPress={() => setAction({ ActionSheet: DeleteDraftSheet })}
        />
      )}
    </Sheet>
  );
}
