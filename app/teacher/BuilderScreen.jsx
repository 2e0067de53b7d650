import { AssignmentBuilder } from '@/Components/Builder/AssignmentBuilder';
import { EmptyState } from '@/Components/Common/EmptyState';
import { QueryState } from '@/Components/Common/LoadState';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { useDraft } from '@/hooks/useTeacherAssignments';
import { useClasses } from '@/hooks/useTeacherClasses';
import { convertDraftToValues, createFormValues } from '@/utils/assignmentForm';

/** Edits the draft `draftId`, or starts one with the optional `classId` and `concepts`. */
export function BuilderScreen({ navigation, route }) {
  const { draftId, classId, concepts } = route.params ?? {};
  const classesQuery = useClasses();
  const draftQuery = useDraft(draftId);
  const title = draftId ? 'Edit draft' : 'New assignment';
  const header = <ScreenHeader title={title} onClose={navigation.goBack} />;
  const requiredQueries = draftId ? [classesQuery, draftQuery] : [classesQuery];
  const pendingQuery = requiredQueries.find(({ data }) => !data);

  if (pendingQuery) {
    return (
      <Screen header={header}>
        <QueryState query={pendingQuery} />
      </Screen>
    );
  }

  const classes = classesQuery.data.activeClasses;
  if (classes.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Create a class first"
          message="Work is published to a class. It only needs a name."
          actionLabel="New class"
          onAction={() => navigation.replace('NewClass')}
        />
      </Screen>
    );
  }

  return (
    <AssignmentBuilder
      title={title}
      classes={classes}
      draftId={draftId}
      initialValues={
        draftId
          ? convertDraftToValues(draftQuery.data)
          : createFormValues({ classId: classId ?? classes[0].id, concepts })
      }
    />
  );
}
