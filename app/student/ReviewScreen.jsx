import { LoadState } from '@/Components/Common/LoadState';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { ReviewPlayer } from '@/Components/StudentWork/ReviewPlayer';
import { useStudentWork } from '@/hooks/useStudentWork';
import { listReviewItems } from '@/utils/studentWork';

export function ReviewScreen({ navigation, route }) {
  const { assignmentId, questionId } = route.params;
  const { data: work, refetch } = useStudentWork(assignmentId);
  const items = work ? listReviewItems(work) : [];
  if (items.length > 0)
    return <ReviewPlayer work={work} items={items} initialQuestionId={questionId} />;
  return (
    <Screen header={<ScreenHeader title="Review" onBack={navigation.goBack} />}>
      <LoadState error={{ code: 'not_found' }} onRetry={refetch} />
    </Screen>
  );
}
