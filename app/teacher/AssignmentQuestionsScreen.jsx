import { QueryState } from '@/Components/Common/LoadState';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { DropQuestionButton } from '@/Components/Insights/DropQuestionButton';
import { QuestionPreview } from '@/Components/Teacher/QuestionPreview';
import { useInsights } from '@/hooks/useInsights';
import { useAssignmentDetail } from '@/hooks/useTeacherAssignments';
import { listQuestionPreviews } from '@/utils/assignmentForm';

export function AssignmentQuestionsScreen({ navigation, route }) {
  const { assignmentId, questionId } = route.params;
  const detailQuery = useAssignmentDetail(assignmentId);
  const insightsQuery = useInsights(assignmentId);
  const pendingQuery = [detailQuery, insightsQuery].find(({ data }) => !data);

  if (pendingQuery) {
    return (
      <Screen header={<ScreenHeader title="Question" onBack={navigation.goBack} />}>
        <QueryState query={pendingQuery} />
      </Screen>
    );
  }

  const previews = listQuestionPreviews(detailQuery.data).map((preview) => ({
    ...preview,
    result: insightsQuery.data.questions.find(({ id }) => id === preview.question.id),
  }));
  return (
    <QuestionPreview
      previews={previews}
      initialQuestionId={questionId}
      renderAction={({ result }) => (
        <DropQuestionButton key={result.id} assignmentId={assignmentId} result={result} />
      )}
      onBack={navigation.goBack}
    />
  );
}
